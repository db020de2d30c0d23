const { writeFileSync } = require('node:fs');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const { getBuildConfigurationsForListId, getPbxproj } = IOSConfig.XcodeUtils;

/**
 * The icon plugins write their build settings to the Xcode project as well as to the app target.
 * The watch app would inherit the names of 16 icons that its asset catalog does not have.
 */
module.exports = function withAppOnlyIconSettings(config) {
  return withFinalizedMod(config, ['ios', removeProjectIconSettings]);
};

function removeProjectIconSettings(config) {
  const project = getPbxproj(config.modRequest.projectRoot);
  const listId = project.getFirstProject().firstProject.buildConfigurationList;
  for (const [, { buildSettings }] of getBuildConfigurationsForListId(project, listId)) {
    delete buildSettings.ASSETCATALOG_COMPILER_APPICON_NAME;
    delete buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES;
  }
  writeFileSync(project.filepath, project.writeSync());
  return config;
}
