import { openAsNewDriver, SEEDED_EMAIL } from '../figureDrivers.mjs';

// The browser's PDF viewer gives no signal when it has drawn a page.
const PDF_RENDER_DELAY_MS = 5000;

async function openSeededList(stage, appOptions) {
  await stage.openApp({ email: SEEDED_EMAIL, ...appOptions });
  await stage.pressButton(/^Statements\. /);
}

async function openLatestStatement(stage, appOptions) {
  await openSeededList(stage, appOptions);
  await stage.page.getByRole('button', { name: 'PDF' }).first().click();
}

async function openNewDriverList(stage, driverOptions) {
  await openAsNewDriver(stage, driverOptions);
  await stage.pressButton(/^Statements\. /);
}

export const scenes = {
  list: (stage) => openSeededList(stage),
  'list-empty': (stage) => openNewDriverList(stage, {}),
  'list-not-offered': (stage) => openNewDriverList(stage, { features: [] }),
  'list-loading': (stage) => openSeededList(stage, { stalledPaths: /^\/statements$/ }),

  async 'list-offline'(stage) {
    await openSeededList(stage);
    await stage.waitForText('PDF');
    await stage.setOnline(false);
  },

  async viewer(stage) {
    await openLatestStatement(stage);
    await stage.waitForText('Page 1 of');
    await stage.page.waitForTimeout(PDF_RENDER_DELAY_MS);
  },

  'viewer-downloading': (stage) => openLatestStatement(stage, { stalledPaths: /pdf$/ }),

  async 'viewer-error'(stage) {
    await openLatestStatement(stage, { failedPaths: /pdf$/ });
    await stage.waitForText("We couldn't load this");
  },
};
