const path = require('node:path');

const { createMetroConfig } = require('../tools/create-metro-config');

const config = createMetroConfig(__dirname);
// Without watchFolders, Metro bundles these directories but never notices edits in them.
config.watchFolders = ['src', 'assets', 'bundle', 'build'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
