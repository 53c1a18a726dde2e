import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import lockScreen from '@/src/device/alarm/lockScreen.json';
import { ALARM_SOUNDS } from '@/src/stores/settings';

let project;
let generated;

const expo = (...args) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

const inProject = (file) => path.join(project, file);
const named = (elements, name) => elements.find(({ $ }) => $['android:name'] === name).$;

// In a copy, because prebuild writes android/ and ios/ and edits package.json.
beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'seeti-prebuild-'));
  for (const file of ['package.json', 'app.json', 'app.config.js']) cpSync(file, inProject(file));
  for (const folder of ['node_modules', 'assets', 'plugins', 'public']) {
    symlinkSync(path.resolve(folder), inProject(folder), 'junction');
  }
  expo('prebuild', '--no-install');
  generated = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal.modResults;
}, 120_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  test('has every permission that the alarm needs, and not the microphone', () => {
    const permissions = generated.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions).toEqual(
      expect.arrayContaining([
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_FINE_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
        'SCHEDULE_EXACT_ALARM',
        'USE_FULL_SCREEN_INTENT',
        'VIBRATE',
        'WAKE_LOCK',
      ]),
    );
    expect(permissions.join()).not.toMatch(/RECORD_AUDIO|USE_EXACT_ALARM|MEDIA_PLAYBACK/);
  });

  test('lets only the alarm’s own activity over the lock screen', () => {
    const [{ activity }] = generated.android.manifest.manifest.application;
    expect(named(activity, lockScreen.activityClass)).toMatchObject({
      'android:showWhenLocked': 'true',
      'android:turnScreenOn': 'true',
      'android:excludeFromRecents': 'true',
      'android:exported': 'false',
      'android:launchMode': 'singleTask',
      'android:taskAffinity': expect.stringMatching(/\.alarm$/),
    });
    expect(named(activity, '.MainActivity')).not.toHaveProperty('android:showWhenLocked');

    const source = `android/app/src/main/java/${lockScreen.activityClass.replaceAll('.', '/')}.kt`;
    expect(readFileSync(inProject(source), 'utf8')).toContain(
      `getMainComponentName(): String = "${lockScreen.componentName}"`,
    );
  });

  test('declares the service that takes over after a restart as a location service', () => {
    const [{ service }] = generated.android.manifest.manifest.application;
    expect(named(service, 'app.notifee.core.ForegroundService')).toMatchObject({
      'android:foregroundServiceType': 'location',
    });
  });

  test.each([
    'drawable-xxhdpi/notification_icon.png',
    ...ALARM_SOUNDS.map((sound) => `raw/${sound}.wav`),
  ])('holds %s', (resource) => {
    expect(existsSync(inProject(`android/app/src/main/res/${resource}`))).toBe(true);
  });
});

describe('the iOS project', () => {
  test('may track and play in the background, and says why it wants the location', () => {
    const { infoPlist } = generated.ios;
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['audio', 'location']),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('wake you'),
      NSLocationAlwaysUsageDescription: expect.stringContaining('wake you'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('wake you'),
    });
    expect(Object.keys(infoPlist).join()).not.toMatch(/NSMicrophone|NSMotion/);
  });

  test('is entitled to time-sensitive notifications, and not to remote push', () => {
    expect(generated.ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test.each(ALARM_SOUNDS)('bundles the %s', (sound) => {
    const xcodeProject = readFileSync(inProject('ios/Seeti.xcodeproj/project.pbxproj'), 'utf8');
    expect(xcodeProject).toContain(`${sound}.wav in Resources`);
  });
});
