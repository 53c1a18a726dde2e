const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { activityClass, componentName } = require('../src/device/alarm/lockScreen.json');

const packageParts = activityClass.split('.');
const className = packageParts.pop();

const kotlinSource = `package ${packageParts.join('.')}

import android.app.Notification
import android.app.NotificationManager
import android.os.Build
import android.os.Bundle
import android.view.WindowManager

import com.facebook.react.ReactActivity
import com.facebook.react.ReactActivityDelegate
import com.facebook.react.defaults.DefaultNewArchitectureEntryPoint.fabricEnabled
import com.facebook.react.defaults.DefaultReactActivityDelegate

import expo.modules.ReactActivityDelegateWrapper

class ${className} : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
    window.addFlags(WindowManager.LayoutParams.FLAG_KEEP_SCREEN_ON)
    // The manifest's showWhenLocked and turnScreenOn came with Android 8.1.
    if (Build.VERSION.SDK_INT < Build.VERSION_CODES.O_MR1) {
      @Suppress("DEPRECATION")
      window.addFlags(
        WindowManager.LayoutParams.FLAG_SHOW_WHEN_LOCKED or
          WindowManager.LayoutParams.FLAG_TURN_SCREEN_ON
      )
    }
  }

  override fun getMainComponentName(): String = "${componentName}"

  override fun createReactActivityDelegate(): ReactActivityDelegate =
    ReactActivityDelegateWrapper(
      this,
      object : DefaultReactActivityDelegate(this, mainComponentName, fabricEnabled) {}
    )

  // BackHandler.exitApp() ends here, which is how the Ringing screen closes itself.
  override fun invokeDefaultOnBackPressed() {
    finishAndRemoveTask()
  }

  // exitApp() reaches only the activity in front, so this one must not linger behind another.
  override fun onUserLeaveHint() {
    super.onUserLeaveHint()
    finishAndRemoveTask()
  }

  // Nor does it reach one whose screen is off, as when the ring is answered from a watch.
  override fun onRestart() {
    super.onRestart()
    val shown = getSystemService(NotificationManager::class.java)?.activeNotifications.orEmpty()
    if (shown.none { it.notification.category == Notification.CATEGORY_ALARM }) {
      finishAndRemoveTask()
    }
  }
}
`;

const withSource = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const root = mod.modRequest.platformProjectRoot;
      const folder = path.join(root, 'app/src/main/java', ...packageParts);
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${className}.kt`), kotlinSource);
      return mod;
    },
  ]);

const withManifestEntry = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    application.activity = [
      ...application.activity.filter(({ $ }) => $['android:name'] !== activityClass),
      {
        $: {
          'android:name': activityClass,
          'android:theme': '@style/AppTheme',
          'android:configChanges': main.$['android:configChanges'],
          'android:showWhenLocked': 'true',
          'android:turnScreenOn': 'true',
          'android:excludeFromRecents': 'true',
          'android:exported': 'false',
          'android:launchMode': 'singleTask',
          'android:taskAffinity': `${mod.android.package}.alarm`,
        },
      },
    ];
    return mod;
  });

/**
 * A second activity that shows only the Ringing screen. Letting the main one over the lock screen
 * would open the whole app, saved PNRs included, to anyone holding the phone.
 */
module.exports = (config) => withManifestEntry(withSource(config));
