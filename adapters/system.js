import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as ScreenCapture from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const system = {
  /** 'ios' or 'android'. */
  platform: Platform.OS,
  appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  createUuid: () => randomUUID(),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  hideSplashScreen: () => SplashScreen.hide(),

  /** Hides or shows the app in the app switcher. On Android, hiding also blocks screenshots. */
  setHiddenInAppSwitcher(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
