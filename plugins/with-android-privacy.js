const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications links Firebase even in an app that only schedules local notifications. */
function withFirebaseDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_analytics_collection_enabled', 'false');
    return modConfig;
  });
}

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

function copyExtractionRules(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  fs.cpSync(
    require.resolve('./data_extraction_rules.xml'),
    path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
  );
  return modConfig;
}

module.exports = function withAndroidPrivacy(config) {
  const configWithManifest = withExtractionRulesAttribute(withFirebaseDisabled(config));
  return withDangerousMod(configWithManifest, ['android', copyExtractionRules]);
};
