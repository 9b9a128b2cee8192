const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** Has no `device-transfer` section, which leaves device-to-device transfer on. */
const RULES = {
  'data-extraction-rules': {
    'cloud-backup': { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
  },
};

async function writeRules(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await XML.writeXMLAsync({ path: path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), xml: RULES });
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** Excludes all app data from cloud backup on Android 12 and later. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), referenceRules);
};
