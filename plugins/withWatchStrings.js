const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const { readCatalogues } = require('./readCatalogues');
const { buildWatchStringCatalogue } = require('./watchStringCatalogue');

const OUTPUT_PATH = 'targets/watch/Localizable.xcstrings';

async function writeStringCatalogue(config) {
  const stringCatalogue = buildWatchStringCatalogue(readCatalogues());
  await writeFile(
    path.join(config.modRequest.projectRoot, OUTPUT_PATH),
    JSON.stringify(stringCatalogue, null, 2),
  );
  return config;
}

/** Generates the watch app's strings, because `expo.locales` applies to the phone app only. */
module.exports = function withWatchStrings(config) {
  return withDangerousMod(config, ['ios', writeStringCatalogue]);
};
