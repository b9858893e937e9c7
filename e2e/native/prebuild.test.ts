import { globSync, readFileSync } from 'node:fs';
import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import plist from 'plist';
import { beforeAll, describe, expect, test } from 'vitest';
import { parseStringPromise } from 'xml2js';
import { createSuiteDirectory, MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoCommand } from './mobile-project.ts';

const EXPECTED_PERMISSIONS = [
  'ACCESS_LOCAL_NETWORK',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

// A copy keeps a developer's own ios/ and android/ directories untouched.
const projectDirectory = await createSuiteDirectory();

function readProjectFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readXml(path: string) {
  return parseStringPromise(readProjectFile(path), { explicitRoot: false });
}

async function readApplicationElement() {
  return (await readXml('android/app/src/main/AndroidManifest.xml')).application[0];
}

function readInfoPlist() {
  return plist.parse(readProjectFile('ios/Crosslane/Info.plist'));
}

function listNames(elements, { isRemoved }) {
  return elements.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved).map(({ $ }) => $['android:name']);
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    await cp(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  await symlink(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  await runExpoCommand(['expo', 'prebuild', '--no-install'], projectDirectory);
});

describe('the Android project', () => {
  test("requests exactly the expected permissions, including those of the npm packages' manifests", async () => {
    const libraryPaths = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
      cwd: ROOT_DIRECTORY,
    });
    const manifests = await Promise.all(['android/app/src/main/AndroidManifest.xml', ...libraryPaths].map(readXml));
    const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);

    const requestedNames = new Set(listNames(elements, { isRemoved: false }));
    const removedNames = new Set(listNames(elements, { isRemoved: true }));

    expect([...requestedNames.difference(removedNames)].sort()).toEqual(EXPECTED_PERMISSIONS);
  });

  test('turns off backups and applies its own rules', async () => {
    expect((await readApplicationElement()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (section) => {
    const rules = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules[section]).toEqual([{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }]);
  });

  test('permits cleartext only to 127.0.0.1', async () => {
    expect(await readXml('android/app/src/main/res/xml/network_security_config.xml')).toMatchObject({
      'base-config': [{ $: { cleartextTrafficPermitted: 'false' } }],
      'domain-config': [{ domain: [{ _: '127.0.0.1' }] }],
    });
  });

  test('declares the transfer service as dataSync', async () => {
    expect((await readApplicationElement()).service).toContainEqual({
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'dataSync',
      },
    });
  });

  test("removes the components that upload ML Kit's diagnostics", async () => {
    const { service, receiver } = await readApplicationElement();

    const removedNames = listNames([...service, ...receiver], { isRemoved: true });

    expect(removedNames.filter((name) => name.startsWith('com.google.android.datatransport.'))).toHaveLength(3);
  });

  test.each(['SEND', 'SEND_MULTIPLE'])('receives %s intents of every type', async (action) => {
    const [activity] = (await readApplicationElement()).activity;

    expect(activity['intent-filter']).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': `android.intent.action.${action}` } }],
        data: [{ $: { 'android:mimeType': '*/*' } }],
      }),
    );
  });

  test('requires Android 10, which has TLS 1.3', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=29');
  });

  test("keeps the mDNS responder's classes in a minified build", () => {
    expect(readProjectFile('android/app/proguard-rules.pro')).toContain('-keep class com.github.druk.dnssd.**');
  });
});

describe('the iOS project', () => {
  test('has exactly the expected usage descriptions', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("declares the Bonjour service, and the development client's only until a release build strips it", () => {
    expect(readInfoPlist().NSBonjourServices).toEqual(['_crosslane._tcp', '_expo._tcp']);
    expect(readProjectFile('ios/Crosslane.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('shows received files in the Files app', () => {
    expect(readInfoPlist()).toMatchObject({ UIFileSharingEnabled: true, LSSupportsOpeningDocumentsInPlace: true });
  });

  test("has no entitlement except the share extension's app group", () => {
    expect(plist.parse(readProjectFile('ios/Crosslane/Crosslane.entitlements'))).toEqual({
      'com.apple.security.application-groups': ['group.app.crosslane.mobile'],
    });
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(plist.parse(readProjectFile('ios/Crosslane/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });
});

test.each([
  ['apple', ['FileAttributesModule', 'LivePhotoModule', 'TlsSocketModule']],
  ['android', ['app.crosslane.fileattributes.FileAttributesModule', 'app.crosslane.tlssocket.TlsSocketModule']],
])('autolinking finds the local modules on %s', async (platform, expectedClassNames) => {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];

  const resolution = await runExpoCommand(command, MOBILE_DIRECTORY);

  for (const className of expectedClassNames) expect(resolution).toContain(`"${className}"`);
});

test('the app configuration takes the server address from CROSSLANE_SERVER_URL', async () => {
  const environment = { CROSSLANE_SERVER_URL: 'https://server.test' };

  const output = await runExpoCommand(['expo', 'config', '--type', 'public', '--json'], projectDirectory, environment);

  expect(JSON.parse(output).extra.serverUrl).toBe('https://server.test');
});
