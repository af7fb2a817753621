const { getDefaultConfig } = require('expo/metro-config');

/** The bundler settings of the app, the dev entry point and the benchmark's baseline. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // With inlineRequires, a module is evaluated on first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
