import { openAsNewDriver, SEEDED_EMAIL } from '../drivers.mjs';

// The browser's PDF viewer gives no signal when it has drawn a page.
const PDF_RENDER_DELAY_MS = 5000;

async function openSeededList(context, appOptions) {
  await context.openApp({ email: SEEDED_EMAIL, ...appOptions });
  await context.pressButton(/^Statements\. /);
}

async function openLatestStatement(context, appOptions) {
  await openSeededList(context, appOptions);
  await context.page.getByRole('button', { name: 'PDF' }).first().click();
}

async function openNewDriverList(context, driverOptions) {
  await openAsNewDriver(context, driverOptions);
  await context.pressButton(/^Statements\. /);
}

export const scenes = {
  list: (context) => openSeededList(context),
  'list-empty': (context) => openNewDriverList(context, {}),
  'list-not-offered': (context) => openNewDriverList(context, { features: [] }),
  'list-loading': (context) => openSeededList(context, { stalledPaths: /^\/statements$/ }),

  async 'list-offline'(context) {
    await openSeededList(context);
    await context.waitForText('PDF');
    await context.setOnline(false);
  },

  async viewer(context) {
    await openLatestStatement(context);
    await context.waitForText('Page 1 of');
    await context.page.waitForTimeout(PDF_RENDER_DELAY_MS);
  },

  'viewer-downloading': (context) => openLatestStatement(context, { stalledPaths: /pdf$/ }),

  async 'viewer-error'(context) {
    await openLatestStatement(context, { failedPaths: /pdf$/ });
    await context.waitForText("We couldn't load this");
  },
};
