import { SEEDED_EMAIL } from '../drivers.mjs';

async function openSettings({ openApp, openTab }, options) {
  await openApp({ email: SEEDED_EMAIL, ...options });
  await openTab('Settings');
}

export const scenes = {
  async default(context) {
    await openSettings(context, { lockSetting: 'on' });
    await context.waitForText(SEEDED_EMAIL);
  },

  async loading(context) {
    await openSettings(context, { stalledPaths: /^\/lease/ });
  },

  async error(context) {
    await openSettings(context, { failedPaths: /^\/lease/ });
    await context.waitForText(/load your account/);
  },

  async 'offline-no-screen-lock'(context) {
    await openSettings(context, { lockCapabilities: { hasPasscode: false, biometricName: null } });
    await context.waitForText(SEEDED_EMAIL);
    await context.setOnline(false);
  },

  async 'sign-out'(context) {
    await openSettings(context);
    await context.pressButton('Sign out');
  },
};
