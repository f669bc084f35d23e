// Generates the iOS and Android projects' text files from a copy of the app, and checks that
// they ask for all that Zonebook needs and nothing more.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const IOS_USAGE_TEXTS = [
  'NSCameraUsageDescription',
  // The development client adds this one, and takes it out of a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const IOS_BACKGROUND_MODES = ['location', 'processing'];

const root = join(import.meta.dirname, '..');
const copy = mkdtempSync(join(tmpdir(), 'zonebook-native-'));

const run = (tool, ...args) =>
  execFileSync(join(root, 'node_modules/.bin', tool), args, {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://zonebook.example',
      GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
    },
  });

const read = path => readFileSync(join(copy, path), 'utf8');

const allIn = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();

function libraryManifests() {
  const ask = command =>
    JSON.parse(
      run(
        'expo-modules-autolinking',
        command,
        '--platform',
        'android',
        '--json',
      ),
    );

  return [
    ...ask('resolve').modules.flatMap(module => module.projects),
    ...Object.values(ask('react-native-config').dependencies).map(
      library => library.platforms.android,
    ),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function permissionsIn(path) {
  const { manifest } = await configPlugins.XML.readXMLAsync({
    path: resolve(copy, path),
  });

  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

/** What a library's own Maven dependencies add shows only in a Gradle build. */
async function checkAndroid() {
  const path = 'android/app/src/main/AndroidManifest.xml';
  const entries = (
    await Promise.all([path, ...libraryManifests()].map(permissionsIn))
  ).flat();
  const merged = new Set(entries.map(entry => entry.name));
  for (const { name, isBlocked } of entries) if (isBlocked) merged.delete(name);

  assert.deepEqual([...merged].sort(), ANDROID_PERMISSIONS);
  assert.match(read(path), /android:allowBackup="false"/);
  assert.match(read(path), /android:scheme="zonebook"/);
  assert.match(read(path), /geo\.API_KEY" android:value="android-maps-key"/);
  assert.doesNotMatch(read(path), /usesCleartextTraffic="true"/);
}

function checkIos() {
  const info = read('ios/Zonebook/Info.plist');
  const [modes] = allIn(info, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);

  assert.deepEqual(
    allIn(info, /<key>(\w+UsageDescription)<\/key>/g),
    IOS_USAGE_TEXTS,
  );
  assert.deepEqual(
    allIn(modes, /<string>(.*?)<\/string>/g),
    IOS_BACKGROUND_MODES,
  );
  assert.match(info, /<string>zonebook<\/string>/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(read('ios/Zonebook/Zonebook.entitlements'), /<key>/);
  assert.match(
    read('ios/Zonebook/AppDelegate.swift'),
    /provideAPIKey\("ios-maps-key"\)/,
  );
  assert.match(read('ios/Podfile'), /setup_permissions\(\[\s*'Camera',\s*\]\)/);
}

try {
  for (const name of ['app.config.js', 'package.json', 'assets'])
    cpSync(join(root, 'app', name), join(copy, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));

  run('expo', 'prebuild', '--no-install');
  await checkAndroid();
  checkIos();
  console.log('The iOS and Android projects ask for what they should.');
} finally {
  rmSync(copy, { recursive: true });
}
