import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { packages } from '@/package-lock.json';
import { expo } from '@/package.json';

let generated;

beforeAll(() => {
  const config = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  generated = JSON.parse(config)._internal.modResults;
});

/** Gradle merges these into the app's own manifest. */
const librariesPermissions = () =>
  Object.keys(packages)
    .filter(
      (folder) => folder && !expo.autolinking.android.exclude.some((name) => folder.endsWith(name)),
    )
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);

test('Android gets these permissions and no others', () => {
  const declared = generated.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const granted = new Set([
    ...declared.map((entry) => entry['android:name']),
    ...librariesPermissions(),
  ]);
  for (const entry of declared)
    if (entry['tools:node'] === 'remove') granted.delete(entry['android:name']);

  expect([...granted].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('iOS explains location, and the motion API that its library links, and nothing else', () => {
  expect(
    Object.keys(generated.ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test('nothing saved enters a cloud backup', () => {
  expect(generated.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(generated.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});
