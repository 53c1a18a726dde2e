import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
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
const read = (file) => readFileSync(inProject(file), 'utf8');
const named = (elements, name) => elements.find(({ $ }) => $['android:name'] === name).$;

// In a copy, because prebuild writes android/ and ios/ and edits package.json.
beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'seeti-prebuild-'));
  for (const file of ['package.json', 'app.json', 'app.config.js']) cpSync(file, inProject(file));
  for (const folder of ['node_modules', 'assets', 'modules', 'plugins', 'public']) {
    symlinkSync(path.resolve(folder), inProject(folder), 'junction');
  }
  // A publisher in India may well choose this, and `in` is a keyword of Kotlin.
  writeFileSync(inProject('app.json'), read('app.json').replaceAll('app.seeti.mobile', 'in.seeti'));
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
    expect(read(source)).toContain(
      `getMainComponentName(): String = "${lockScreen.componentName}"`,
    );
    expect(read(source)).not.toContain('in.seeti');
  });

  test('starts no React Native in the process that rings before the first unlock', () => {
    const code = read('android/app/src/main/java/in/seeti/MainApplication.kt')
      .replace(/\/\/.*/g, '')
      .replace(/\s+/g, ' ');
    const leaves = 'if (app.seeti.alarmclock.AppProcess.isForLockedRing) return';
    expect(code).toContain(`onCreate() { super.onCreate() ${leaves} `);
    expect(code).toContain(`{ super.onConfigurationChanged(newConfig) ${leaves} `);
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

describe('the alarm clock module', () => {
  const MAIN = 'modules/alarm-clock/android/src/main';
  const kotlin = (name) => read(`${MAIN}/java/app/seeti/alarmclock/${name}.kt`);
  const matches = (text, pattern) => new Set([...text.matchAll(pattern)].map(([, name]) => name));

  test('is linked on Android', () => {
    const linked = execFileSync(
      process.execPath,
      ['node_modules/expo/bin/autolinking', 'resolve', '--platform', 'android', '--json'],
      { encoding: 'utf8' },
    );
    expect(linked).toContain('app.seeti.alarmclock.AlarmClockModule');
  });

  test('runs before the unlock, in a process of its own that no other app can reach', async () => {
    const file = `${MAIN}/AndroidManifest.xml`;
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
    const [{ receiver, activity }] = manifest.application;
    expect(JSON.stringify(receiver)).toContain('android.intent.action.LOCKED_BOOT_COMPLETED');
    for (const { $ } of [...receiver, ...activity]) {
      expect($).toMatchObject({ 'android:directBootAware': 'true', 'android:exported': 'false' });
      expect(kotlin('AppProcess')).toContain(`"${$['android:process']}"`);
      const className = $['android:name'].slice(1);
      expect(kotlin(className)).toContain(`class ${className} `);
    }
  });

  test('has the same functions and fields in Kotlin as in TypeScript', () => {
    const [, fields, functions] = read('modules/alarm-clock/index.ts').split('export interface');
    expect(matches(kotlin('LockedRing'), /\.get\w+\("(\w+)"\)/g)).toEqual(
      matches(fields, /(\w+): [{ns]/g),
    );
    expect(matches(kotlin('AlarmClockModule'), /(?:Function|Name)\S*\("(\w+)"\)/g)).toEqual(
      matches(functions, /(?:^ {2}|>\(')(\w+)[(']/gm),
    );
  });
});

describe('the iOS project', () => {
  test('has a scene, which iOS 27 insists on, and starts React Native without one too', () => {
    expect(read('ios/Seeti/Info.plist')).toContain('EXExpoAppSceneDelegate');
    const appDelegate = read('ios/Seeti/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
    expect(appDelegate.match(/rootViewFactory\.initializeReactHost\(/g)).toHaveLength(1);
  });

  test('may track and play in the background, and says why it wants the location', () => {
    const { infoPlist } = generated.ios;
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['audio', 'location']),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('wake you'),
      NSLocationAlwaysUsageDescription: expect.stringContaining('wake you'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('wake you'),
      // The App Store refuses an upload without it.
      NSMotionUsageDescription: expect.stringContaining('does not use motion data'),
    });
    expect(Object.keys(infoPlist).join()).not.toMatch(/NSMicrophone/);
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
