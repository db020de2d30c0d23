import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { prebuildCopy } from './prebuildCopy.mjs';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const PURPOSES_BY_PERMISSION = {
  ACCESS_COARSE_LOCATION: 'Android requires it beside precise location',
  ACCESS_FINE_LOCATION: 'nearest site, receipts and clock-in',
  ACCESS_NETWORK_STATE: 'syncing on reconnect',
  ACCESS_WIFI_STATE: 'NetInfo reads it for each Wi-Fi connection',
  CAMERA: 'photos and badge scans',
  INTERNET: 'the API',
  POST_NOTIFICATIONS: 'reminders, updates and the shift notification',
  RECEIVE_BOOT_COMPLETED: 'restoring reminders after a restart',
  VIBRATE: 'haptics',
  WAKE_LOCK: 'background sync and widget updates',
  WRITE_EXTERNAL_STORAGE: 'expo-image-picker requires it for the camera before Android 10',
};

const mainDirectory = path.join(prebuildCopy('android'), 'android/app/src/main');
const { manifest } = await readAndroidManifestAsync(
  path.join(mainDirectory, 'AndroidManifest.xml'),
);
const [application] = manifest.application;

function getName(element) {
  return element.$['android:name'];
}

function listIntentFilters(component, actionName, categoryName) {
  return (component['intent-filter'] ?? []).filter(
    ({ action = [], category = [] }) =>
      action.map(getName).includes(`android.intent.action.${actionName}`) &&
      category.map(getName).includes(`android.intent.category.${categoryName}`),
  );
}

/** `reference` has the form `@type/name`. */
function hasResource(reference) {
  const [type, name] = reference.slice(1).split('/');
  return readdirSync(path.join(mainDirectory, 'res'), { recursive: true }).some(
    (filePath) => filePath.startsWith(type) && path.parse(filePath).name === name,
  );
}

async function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const manifestPaths = Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath));
  const documents = await Promise.all(
    manifestPaths.map((filePath) => configPlugins.XML.readXMLAsync({ path: filePath })),
  );
  return documents.map((document) => document.manifest);
}

describe('Android permissions', () => {
  it("are only those that the app uses, counting each npm library's manifest", async () => {
    const declarations = [manifest, ...(await readLibraryManifests())].flatMap(
      (source) => source['uses-permission'] ?? [],
    );
    const blockedNames = declarations.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const requestedNames = declarations.map(getName).filter((name) => !blockedNames.includes(name));

    assert.deepEqual(
      [...new Set(requestedNames)].sort(),
      Object.keys(PURPOSES_BY_PERMISSION).map((name) => `android.permission.${name}`),
    );
  });
});

describe('Android widget', () => {
  const receiver = application.receiver.find((element) => getName(element) === '.widget.Hours');

  it('has a receiver for widget updates', () => {
    const actionNames = receiver['intent-filter'].flatMap(({ action }) => action.map(getName));

    assert.ok(actionNames.includes('android.appwidget.action.APPWIDGET_UPDATE'));
    assert.ok(existsSync(path.join(mainDirectory, 'java/org/respruce/app/widget/Hours.java')));
  });

  it('redraws every 30 minutes', () => {
    const reference = receiver['meta-data'][0].$['android:resource'];
    const providerXml = readFileSync(
      path.join(mainDirectory, 'res', `${reference.slice(1)}.xml`),
      'utf8',
    );

    assert.match(providerXml, /android:updatePeriodMillis="1800000"/);
  });

  it('has its fonts', () => {
    assert.deepEqual(readdirSync(path.join(mainDirectory, 'assets/fonts')), [
      'PlusJakartaSans_500Medium.ttf',
      'PlusJakartaSans_800ExtraBold.ttf',
    ]);
  });
});

describe('Android icons and links', () => {
  const launchers = [...application.activity, ...application['activity-alias']].filter(
    (component) => listIntentFilters(component, 'MAIN', 'LAUNCHER').length > 0,
  );

  it('has 17 launcher entries, each with its own icon', () => {
    const icons = launchers.map(({ $ }) => $['android:icon'] ?? application.$['android:icon']);

    assert.equal(launchers.length, 17);
    assert.equal(new Set(icons.filter(hasResource)).size, 17);
  });

  for (const launcher of launchers) {
    it(`opens respruce links while ${getName(launcher)} is the enabled entry`, () => {
      const schemes = listIntentFilters(launcher, 'VIEW', 'BROWSABLE')
        .flatMap(({ data }) => data)
        .map(({ $ }) => $['android:scheme']);

      assert.ok(schemes.includes('respruce'));
    });
  }
});
