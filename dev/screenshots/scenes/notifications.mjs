import { SEEDED_EMAIL } from '../drivers.mjs';

async function openPreferences({ openApp, openTab, pressButton }, options) {
  await openApp({ email: SEEDED_EMAIL, ...options });
  await openTab('Settings');
  await pressButton(/Notifications/);
}

async function openInbox({ openApp, pressButton }, options) {
  await openApp({ email: SEEDED_EMAIL, ...options });
  await pressButton(/^Inbox/);
}

export const scenes = {
  async prompt({ openApp, waitForText }) {
    await openApp({ email: SEEDED_EMAIL, pushPermission: 'undetermined' });
    await waitForText('Stay ahead of your lease');
  },

  async 'preferences-denied'(context) {
    const driver = await context.backend.createDriver();
    await driver.api.put('/prefs', { registration: false });
    await openPreferences(context, { driver, pushPermission: 'denied' });
    await context.waitForText('Lease reminders');
  },

  async 'preferences-loading'(context) {
    await openPreferences(context, { stalledPaths: /^\/prefs/ });
  },

  async inbox(context) {
    await context.backend.runJobs();
    await openInbox(context);
    await context.page
      .getByRole('heading', { name: /^(New|Earlier)$/ })
      .first()
      .waitFor();
  },

  async 'inbox-empty'(context) {
    await openInbox(context, { driver: await context.backend.createDriver() });
    await context.waitForText('Nothing here yet');
  },

  async 'inbox-error'(context) {
    await openInbox(context, { failedPaths: /^\/notifications/ });
    await context.waitForText("We couldn't load this");
  },
};
