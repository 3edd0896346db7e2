import { expo as appConfig } from '../../app.json';

function createUuid() {
  const createHexDigit = () => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createHexDigit);
}

/** Returns a system that records what the app asks of it. */
export function createFakeSystem({ platform }) {
  const system = {
    platform,
    appVersion: appConfig.version,
    createUuid,
    hideSplashScreen() {},
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    async setHiddenInAppSwitcher(isHidden) {
      system.isHiddenInAppSwitcher = isHidden;
    },
    settingsOpenCount: 0,
    openedUrls: [],
    isHiddenInAppSwitcher: false,
  };
  return system;
}

export function createFakeHaptics() {
  const haptics = {
    notifySuccess() {
      haptics.successCount += 1;
    },
    successCount: 0,
  };
  return haptics;
}
