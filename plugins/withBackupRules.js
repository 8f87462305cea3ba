const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlFile = require('./withAndroidXmlFile');

/** Saved searches and settings. A rule set with `include` excludes everything else. */
const RULES = {
  include: [
    { $: { domain: 'file', path: 'SQLite/user.db' } },
    { $: { domain: 'file', path: 'SQLite/user.db-wal' } },
    { $: { domain: 'file', path: 'mmkv' } },
  ],
};

/** Android 12 and later read `dataExtractionRules`, and earlier versions `fullBackupContent`. */
module.exports = function withBackupRules(config) {
  config = withAndroidXmlFile(config, 'main/res/xml/backup_rules.xml', {
    'full-backup-content': RULES,
  });
  config = withAndroidXmlFile(config, 'main/res/xml/data_extraction_rules.xml', {
    'data-extraction-rules': { 'cloud-backup': [RULES], 'device-transfer': [RULES] },
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
