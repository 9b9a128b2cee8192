const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

function setSourceMapFile(config) {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(config.modResults, {
    targetName: config.modRequest.projectName,
    buildConfiguration: 'Release',
  });
  buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
  return config;
}

/**
 * Makes a release build write a source map, as Gradle does by default. Without `SOURCEMAP_FILE`,
 * hermesc embeds the debug information in the bundle that ships.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, setSourceMapFile);
};
