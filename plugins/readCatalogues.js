const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

/** Returns the app's translation catalogues by language tag. */
function readCatalogues() {
  const fileNames = readdirSync(LOCALES_DIRECTORY).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, fileName), 'utf8')),
    ]),
  );
}

module.exports = { readCatalogues };
