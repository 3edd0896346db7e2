const email = 'sam@example.com';

async function openPreferences({ openApp, openTab, pressButton }, options) {
  await openApp({ email, ...options });
  await openTab('Settings');
  await pressButton(/Notifications/);
}

async function openInbox({ openApp, pressButton }, options) {
  await openApp({ email, ...options });
  await pressButton(/^Inbox/);
}

export const scenes = {
  async prompt({ openApp, waitForText }) {
    await openApp({ email, pushPermission: 'undetermined' });
    await waitForText('Stay ahead of your lease');
  },

  async 'preferences-denied'(stage) {
    const driver = await stage.backend.createDriver();
    await driver.api.put('/prefs', { registration: false });
    await openPreferences(stage, { driver, pushPermission: 'denied' });
    await stage.waitForText('Lease reminders');
  },

  async 'preferences-loading'(stage) {
    await openPreferences(stage, { stalledPaths: /^\/prefs/ });
  },

  async inbox(stage) {
    await stage.backend.runJobs();
    await openInbox(stage);
    await stage.page
      .getByRole('heading', { name: /^(New|Earlier)$/ })
      .first()
      .waitFor();
  },

  async 'inbox-empty'(stage) {
    await openInbox(stage, { driver: await stage.backend.createDriver() });
    await stage.waitForText('Nothing here yet');
  },

  async 'inbox-error'(stage) {
    await openInbox(stage, { failedPaths: /^\/notifications/ });
    await stage.waitForText("We couldn't load this");
  },
};
