const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const { ANDROID_WIDGETS } = require('./widgetDefinitions');

const REFRESH_PERIOD_MS = 60 * 60 * 1000;

/**
 * Redraws the Android widgets hourly, so that a new year and the end of Pro appear while the app is
 * closed. expo-widgets has no option for the period, so this edits its output.
 */
module.exports = function withAndroidWidgetRefresh(config) {
  return withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      for (const { resourcePrefix } of ANDROID_WIDGETS) {
        const filePath = path.join(xmlDirectory, `${resourcePrefix}_info.xml`);
        const xml = await readFile(filePath, 'utf8');
        await writeFile(
          filePath,
          xml.replace('updatePeriodMillis="0"', `updatePeriodMillis="${REFRESH_PERIOD_MS}"`),
        );
      }
      return modConfig;
    },
  ]);
};
