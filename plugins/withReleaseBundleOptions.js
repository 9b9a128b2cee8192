const { IOSConfig, withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const GRADLE_PACKAGER_ARGS = 'extraPackagerArgs = ["--minify", "true"]';

function setXcodeOptions(config) {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(config.modResults, {
    targetName: config.modRequest.projectName,
    buildConfiguration: 'Release',
  });
  buildSettings.EXTRA_PACKAGER_ARGS = '"--minify true"';
  // Without a source map, hermesc embeds the debug information. Gradle writes one by default.
  buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
  return config;
}

function setGradleOptions(config) {
  config.modResults.contents = config.modResults.contents.replace(
    '// extraPackagerArgs = []',
    GRADLE_PACKAGER_ARGS,
  );
  return config;
}

/** Makes the release builds minify the JavaScript and keep debug information out of the bundle. */
module.exports = function withReleaseBundleOptions(config) {
  return withAppBuildGradle(withXcodeProject(config, setXcodeOptions), setGradleOptions);
};
