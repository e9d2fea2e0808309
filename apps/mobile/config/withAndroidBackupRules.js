const { cpSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    modConfig => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      cpSync(path.join(__dirname, 'androidBackup'), xmlDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/**
 * Leaves drawings out of cloud backup and keeps them in device transfer. AsyncStorage's database, which holds the
 * installId and the settings, is in both.
 */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withRuleFiles(config), modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return modConfig;
  });
};
