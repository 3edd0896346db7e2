const email = 'sam@example.com';

async function openSettings({ openApp, openTab }, options) {
  await openApp({ email, ...options });
  await openTab('Settings');
}

export const scenes = {
  async default(stage) {
    await openSettings(stage, { lockSetting: 'on' });
    await stage.waitForText(email);
  },

  async loading(stage) {
    await openSettings(stage, { stalledPaths: /^\/lease/ });
  },

  async error(stage) {
    await openSettings(stage, { failedPaths: /^\/lease/ });
    await stage.waitForText(/load your account/);
  },

  async 'offline-no-screen-lock'(stage) {
    await openSettings(stage, { lockCapabilities: { hasPasscode: false, biometricName: null } });
    await stage.waitForText(email);
    await stage.setOnline(false);
  },

  async 'sign-out'(stage) {
    await openSettings(stage);
    await stage.pressButton('Sign out');
  },
};
