import { readdirSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { getBuildConfigurationForListIdAndName, getPbxproj, unquote } =
  configPlugins.IOSConfig.XcodeUtils;

export function openXcodeProject(projectDirectory) {
  const project = getPbxproj(projectDirectory);
  const objectsById = Object.assign({}, ...Object.values(project.hash.project.objects));
  const resolveReferences = (references = []) => references.map(({ value }) => objectsById[value]);

  function getReleaseSettings({ buildConfigurationList }) {
    const [, configuration] = getBuildConfigurationForListIdAndName(project, {
      configurationListId: buildConfigurationList,
      buildConfiguration: 'Release',
    });
    return configuration.buildSettings;
  }

  // An exception removes a file from a target that has the group, and adds it to any other target.
  function listGroupSources(group, targetName) {
    const target = project.pbxTargetByName(targetName);
    const hasGroup = resolveReferences(target.fileSystemSynchronizedGroups).includes(group);
    const exceptionPaths = resolveReferences(group.exceptions)
      .filter((exception) => objectsById[exception.target] === target)
      .flatMap((exception) => exception.membershipExceptions.map(unquote));
    const directory = path.join(group.sourceTree === 'SOURCE_ROOT' ? 'ios' : 'targets', group.path);
    return readdirSync(path.join(projectDirectory, directory), { recursive: true })
      .filter((fileName) => fileName.endsWith('.swift'))
      .filter((fileName) => hasGroup !== exceptionPaths.includes(fileName))
      .map((fileName) => path.join(directory, fileName));
  }

  return {
    /** Includes the settings that the target inherits from the project. */
    getBuildSettings: (targetName) => ({
      ...getReleaseSettings(project.getFirstProject().firstProject),
      ...getReleaseSettings(project.pbxTargetByName(targetName)),
    }),

    listSwiftSources: (targetName) =>
      Object.values(objectsById)
        .filter(({ isa }) => isa === 'PBXFileSystemSynchronizedRootGroup')
        .flatMap((group) => listGroupSources(group, targetName)),

    listEmbeddedProducts: (targetName) =>
      resolveReferences(project.pbxTargetByName(targetName).buildPhases)
        .filter(({ isa }) => isa === 'PBXCopyFilesBuildPhase')
        .flatMap(({ files }) => resolveReferences(files))
        .map(({ fileRef }) => objectsById[fileRef].path),
  };
}
