const { withXcodeProject } = require('expo/config-plugins');

/** Not in the build directory, where React Native deletes an intermediate map of the same name. */
const SOURCE_MAP_PATH = '$(PROJECT_DIR)/main.jsbundle.map';

/** Makes a Release build write a source map. Without one, hermesc keeps debug information in the bytecode. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', `"${SOURCE_MAP_PATH}"`, 'Release');
    return projectConfig;
  });
};
