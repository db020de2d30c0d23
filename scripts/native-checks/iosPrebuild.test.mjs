import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import plistModule from '@expo/plist';
import { listSwiftFiles } from './parseSwift.mjs';
import { prebuildCopy } from './prebuildCopy.mjs';
import { openXcodeProject } from './xcodeProject.mjs';

const APP = 'Respruce';
const WIDGETS = 'RespruceWidgets';
const WATCH = 'RespruceWatch';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const KEYCHAIN_GROUPS_KEY = 'keychain-access-groups';

const SOURCE_DIRECTORIES_BY_TARGET = {
  [APP]: ['targets/_shared/', 'targets/widget/_shared/', 'modules/'],
  [WIDGETS]: ['targets/_shared/', 'targets/widget/'],
  [WATCH]: ['targets/_shared/', 'targets/watch/'],
};

const projectDirectory = prebuildCopy('ios');
const project = openXcodeProject(projectDirectory);

function readPlist(targetName, settingName) {
  const filePath = path.join(
    projectDirectory,
    'ios',
    project.getBuildSettings(targetName)[settingName],
  );
  return plistModule.default.parse(readFileSync(filePath, 'utf8'));
}

const readInfoPlist = (targetName) => readPlist(targetName, 'INFOPLIST_FILE');
const readEntitlements = (targetName) => readPlist(targetName, 'CODE_SIGN_ENTITLEMENTS');

function listUsageKeys(targetName) {
  return Object.keys(readInfoPlist(targetName))
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

function listIconNames(catalogPath) {
  const iconDirectories = readdirSync(path.join(projectDirectory, catalogPath), { recursive: true })
    .filter((filePath) => /\.appiconset\/.+\.png$/.test(filePath))
    .map((filePath) => path.dirname(filePath));
  return [...new Set(iconDirectories)].map((directory) => path.parse(directory).name).sort();
}

describe('iOS targets', () => {
  it('embeds the widget extension and the watch app', () => {
    assert.deepEqual(project.listEmbeddedProducts(APP).sort(), [
      `${WATCH}.app`,
      `${WIDGETS}.appex`,
    ]);
  });

  it("nests each bundle id under the app's", () => {
    const bundleIds = [APP, WIDGETS, WATCH].map(
      (name) => project.getBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER,
    );

    assert.deepEqual(bundleIds, [
      'org.respruce.app',
      'org.respruce.app.widgets',
      'org.respruce.app.watchkitapp',
    ]);
  });

  it('pairs the watch app with the phone app', () => {
    assert.equal(
      project.getBuildSettings(WATCH).INFOPLIST_KEY_WKCompanionAppBundleIdentifier,
      'org.respruce.app',
    );
  });

  it('declares the extension to WidgetKit', () => {
    assert.equal(
      readInfoPlist(WIDGETS).NSExtension.NSExtensionPointIdentifier,
      'com.apple.widgetkit-extension',
    );
  });

  it('enables live activities', () => {
    assert.equal(readInfoPlist(APP).NSSupportsLiveActivities, true);
  });

  for (const [targetName, directories] of Object.entries(SOURCE_DIRECTORIES_BY_TARGET)) {
    it(`compiles ${directories.join(', ')} into ${targetName}`, () => {
      const expectedPaths = listSwiftFiles().filter((filePath) =>
        directories.some((directory) => filePath.startsWith(directory)),
      );

      assert.deepEqual(project.listSwiftSources(targetName).sort(), expectedPaths.sort());
    });
  }
});

describe('iOS entitlements', () => {
  it('gives the app and the widgets the App Group that SharedFiles opens', () => {
    const [, appGroup] = readFileSync('targets/_shared/SharedFiles.swift', 'utf8').match(
      /appGroup = "(.+)"/,
    );

    assert.deepEqual(readEntitlements(APP)[APP_GROUPS_KEY], [appGroup]);
    assert.deepEqual(readEntitlements(WIDGETS)[APP_GROUPS_KEY], [appGroup]);
  });

  it('gives the widgets only the keychain group that CredentialStore writes to', () => {
    assert.deepEqual(readEntitlements(WIDGETS)[KEYCHAIN_GROUPS_KEY], [
      readInfoPlist(APP).RespruceKeychainGroup,
    ]);
  });

  it("keeps the app's private keychain group as its default", () => {
    assert.deepEqual(readEntitlements(APP)[KEYCHAIN_GROUPS_KEY], [
      '$(AppIdentifierPrefix)org.respruce.app',
      readInfoPlist(APP).RespruceKeychainGroup,
    ]);
  });
});

describe('iOS permissions', () => {
  it('explains, in the app, only the permissions that it uses', () => {
    assert.deepEqual(listUsageKeys(APP), [
      'NSCameraUsageDescription',
      // expo-dev-client adds this one to find Metro, with a build phase to remove it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("replaces each library's default usage text", () => {
    const infoPlist = readInfoPlist(APP);

    for (const key of listUsageKeys(APP)) assert.doesNotMatch(infoPlist[key], /PRODUCT_NAME/, key);
  });

  it('explains only location on the watch', () => {
    assert.deepEqual(listUsageKeys(WATCH), ['NSLocationWhenInUseUsageDescription']);
  });

  it('runs in the background only for its sync task', () => {
    assert.deepEqual(readInfoPlist(APP).UIBackgroundModes.sort(), ['fetch', 'processing']);
  });
});

describe('iOS icons and links', () => {
  it('compiles 17 app icons', () => {
    const settings = project.getBuildSettings(APP);
    const compiledNames = [
      settings.ASSETCATALOG_COMPILER_APPICON_NAME,
      ...settings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES,
    ];

    assert.equal(compiledNames.length, 17);
    assert.deepEqual(listIconNames(`ios/${APP}/Images.xcassets`), compiledNames.sort());
  });

  it('gives the watch app one icon and no alternates', () => {
    assert.deepEqual(listIconNames('targets/watch/Assets.xcassets'), ['AppIcon']);
    assert.equal(
      project.getBuildSettings(WATCH).ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES,
      undefined,
    );
  });

  it('declares the respruce scheme, which applies to every icon', () => {
    const schemes = readInfoPlist(APP).CFBundleURLTypes.flatMap(
      (urlType) => urlType.CFBundleURLSchemes,
    );

    assert.ok(schemes.includes('respruce'));
  });
});
