import { SEEDED_EMAIL } from '../drivers.mjs';

async function requestCode({ openApp, typeText, pressButton, waitForText }, email) {
  await openApp();
  await typeText('Email', email);
  await pressButton('Email me a code');
  await waitForText('Check your email');
}

export const scenes = {
  async 'sign-in'({ openApp, waitForText }) {
    await openApp();
    await waitForText('Continue with Microsoft');
  },

  async 'sign-in-invalid'({ openApp, typeText, pressButton, waitForText }) {
    await openApp();
    await typeText('Email', 'sam@example');
    await pressButton('Email me a code');
    await waitForText('Enter an email like');
  },

  async 'sign-in-unreachable'({ openApp, typeText, pressButton, waitForText }) {
    await openApp({ isOnline: false });
    await typeText('Email', SEEDED_EMAIL);
    await pressButton('Email me a code');
    await waitForText("We couldn't reach");
  },

  async code(context) {
    await requestCode(context, 'robin@example.com');
    await context.typeText('6-digit code', '482');
  },

  async 'code-wrong'(context) {
    await requestCode(context, 'robin@example.com');
    await context.typeText('6-digit code', '000000');
    await context.waitForText("That code isn't right");
  },

  async 'no-lease'(context) {
    await requestCode(context, 'robin@example.com');
    await context.typeText(
      '6-digit code',
      await context.backend.getLatestCode('robin@example.com'),
    );
    await context.waitForText('No lease found');
  },

  async 'link-email'({ page, openApp, pressButton, waitForText }) {
    await openApp();
    await page.evaluate(() => (window.fakes.identity.account.is_email_trusted = false));
    await pressButton('Continue with Microsoft');
    await waitForText('One more step');
  },

  async 'lock-setup'({ page, openApp }) {
    await openApp({ email: SEEDED_EMAIL, lockSetting: null });
    await page.getByRole('switch', { name: 'Face ID' }).click();
  },

  async 'lock-setup-no-biometrics'({ openApp, waitForText }) {
    const lockCapabilities = { hasPasscode: true, biometricName: null };
    await openApp({ email: SEEDED_EMAIL, lockSetting: null, lockCapabilities });
    await waitForText('Device passcode');
  },

  async unlock({ openApp, waitForText }) {
    await openApp({ email: SEEDED_EMAIL, lockSetting: 'on', lockOutcome: 'refused' });
    await waitForText('Novalane is locked');
  },
};
