import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import {
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  PROJECT_DIRECTORY,
  readText,
} from './nativeSources';
import { createTemporaryDirectory, runCommand } from './runCommand';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;
const FONT_FAMILIES = ['DMSans-Regular', 'DMSans-Medium', 'DMSans-SemiBold', 'DMSans-Bold'];

const directory = createTemporaryDirectory();
const androidSources = path.join(directory, 'android/app/src');
const iosSources = path.join(directory, 'ios/Filespot');

function runAutolinking(command: string, platform: string) {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('npx', args));
}

async function readApplication() {
  const manifestPath = path.join(androidSources, 'main/AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

/** The manifests of the linked packages. Maven dependencies are merged only by a Gradle build. */
function listLibraryManifests(): string[] {
  const expoDirectories = runAutolinking('resolve', 'android').modules.flatMap(({ projects }) =>
    projects.map(({ sourceDir }) => sourceDir),
  );
  const reactNativeDirectories = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map(({ platforms }) => platforms.android.sourceDir);
  return [...expoDirectories, ...reactNativeDirectories]
    .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

before(() => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  runCommand('npx', ['expo', 'prebuild', '--no-install'], directory);
});

describe('Android', () => {
  test('the release build keeps only the permissions that the app uses', () => {
    const removedPermissions = findCaptures(
      readText(androidSources, 'release/AndroidManifest.xml'),
      /android:name="([^"]+)" tools:node="remove"/g,
    );
    const manifests = [
      path.join(androidSources, 'main/AndroidManifest.xml'),
      ...listLibraryManifests(),
    ];
    const permissions = manifests
      .flatMap((manifestPath) => findCaptures(readText(manifestPath), PERMISSION_PATTERN))
      .filter((permission) => !removedPermissions.includes(permission));
    assert.deepEqual([...new Set(permissions)].sort(), [
      'android.permission.MANAGE_EXTERNAL_STORAGE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.termux.permission.RUN_COMMAND',
    ]);
  });

  test('the legacy storage permissions end at API 29', () => {
    const manifestText = readText(androidSources, 'main/AndroidManifest.xml');
    const pattern = /(?:READ|WRITE)_EXTERNAL_STORAGE" android:maxSdkVersion="(\d+)"/g;
    assert.deepEqual(findCaptures(manifestText, pattern), ['29', '29']);
  });

  test('the manifest queries Termux, viewers and share targets', () => {
    const manifestText = readText(androidSources, 'main/AndroidManifest.xml');
    const [queries] = findCaptures(manifestText, /<queries>(.*)<\/queries>/gs);
    assert.deepEqual(findCaptures(queries, /android:name="([^"]+)"/g), [
      'com.termux',
      'android.intent.action.VIEW',
      'android.intent.action.SEND',
    ]);
  });

  test('the boot receiver is a private class of the module that receives BOOT_COMPLETED', async () => {
    const [receiver] = (await readApplication()).receiver;
    const [packageName, className] = findCaptures(
      readText(KOTLIN_DIRECTORY, 'BootReceiver.kt'),
      /^(?:package|class) (\S+)/gm,
    );
    assert.deepEqual(
      { ...receiver.$ },
      { 'android:name': `${packageName}.${className}`, 'android:exported': 'false' },
    );
    assert.match(JSON.stringify(receiver['intent-filter']), /action\.BOOT_COMPLETED/);
  });

  for (const [attribute, getRuleSets] of [
    ['fullBackupContent', (rules) => [rules]],
    ['dataExtractionRules', (rules) => [...rules['cloud-backup'], ...rules['device-transfer']]],
  ]) {
    test(`${attribute} includes only the user database and the settings`, async () => {
      const resource = (await readApplication()).$[`android:${attribute}`].slice(1);
      const rulesPath = path.join(androidSources, `main/res/${resource}.xml`);
      const [rules] = Object.values(await XML.readXMLAsync({ path: rulesPath }));
      for (const { include } of getRuleSets(rules)) {
        const paths = include.map(({ $ }) => $.path);
        assert.deepEqual(paths, ['SQLite/user.db', 'SQLite/user.db-wal', 'mmkv']);
      }
    });
  }

  test('the minimum SDK is 26, which java.nio.file needs', () => {
    assert.match(readText(directory, 'android/gradle.properties'), /^android.minSdkVersion=26$/m);
  });

  test('the four font families are registered at start', () => {
    const sourceText = readText(androidSources, 'main/java/app/filespot/MainApplication.kt');
    assert.deepEqual(findCaptures(sourceText, /addCustomFont\(this, "(.+?)"/g), FONT_FAMILIES);
  });

  test('the launcher icon has a monochrome layer', () => {
    const iconText = readText(androidSources, 'main/res/mipmap-anydpi-v26/ic_launcher.xml');
    assert.match(iconText, /<monochrome/);
  });
});

describe('iOS', () => {
  function readPlistStrings(key: string): string[] {
    const arrayPattern = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs');
    const [array] = findCaptures(readText(iosSources, 'Info.plist'), arrayPattern);
    return findCaptures(array, /<string>(.*?)<\/string>/g);
  }

  test('the app has no entitlement, so none for push', () => {
    const [fileName] = listFiles(iosSources, '.entitlements');
    assert.doesNotMatch(readText(iosSources, fileName), /<key>/);
  });

  test('the background modes allow the sync and no remote notification', () => {
    assert.deepEqual(readPlistStrings('UIBackgroundModes').sort(), ['fetch', 'processing']);
  });

  test('the four font files are registered at start', () => {
    assert.deepEqual(readPlistStrings('UIAppFonts'), [
      'DMSans_400Regular.ttf',
      'DMSans_500Medium.ttf',
      'DMSans_600SemiBold.ttf',
      'DMSans_700Bold.ttf',
    ]);
  });

  test("the app's documents are not exposed in Files", () => {
    assert.doesNotMatch(readText(iosSources, 'Info.plist'), /UIFileSharingEnabled/);
  });

  test('the privacy manifest declares no tracking', () => {
    const manifestText = readText(iosSources, 'PrivacyInfo.xcprivacy');
    assert.match(manifestText, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});

for (const platform of ['android', 'apple']) {
  describe(`autolinking for ${platform}`, () => {
    test('it finds the local module', () => {
      const { modules } = runAutolinking('resolve', platform);
      const localModule = modules.find(({ packageName }) => packageName === 'file-access');
      assert.match(JSON.stringify(localModule), /FileAccessModule/);
    });

    test('it builds the patched background task from source', () => {
      const { configuration } = runAutolinking('resolve', platform);
      assert.deepEqual(configuration.buildFromSource, ['expo-background-task']);
    });
  });
}
