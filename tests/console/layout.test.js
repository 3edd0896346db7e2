const assert = require('node:assert/strict');
const { test } = require('node:test');

const { createClaim } = require('../../dev/backend/claims');
const { backend, signInAdmin } = require('./support');

const WINDOW_WIDTHS = [768, 1024, 1100, 1280];
const LAPTOP_WINDOW_HEIGHT = 620;

/** Opens `path` for a provider whose one lease has long values and two claims. */
async function openPage(path) {
  const driver = await backend.createDriver({
    lease: {
      lease_ref: 'NL-2026-000000000000000000000000000001',
      driver_name: 'Maximiliana Featherstonehaugh-Papadopoulos',
      vehicle: '2025 Mercedes-Benz GLE 450d 4MATIC AMG Line Premium Plus Night Edition',
    },
  });
  for (const amount of ['10.00', '20.00']) await createClaim(driver, { amount });
  return signInAdmin(driver.provider, path);
}

/** Returns the window widths at which `isBroken`, run in the page, is true. */
async function listBrokenWidths({ page }, isBroken) {
  const brokenWidths = [];
  for (const width of WINDOW_WIDTHS) {
    await page.setViewportSize({ width, height: LAPTOP_WINDOW_HEIGHT });
    if (await page.evaluate(isBroken)) brokenWidths.push(width);
  }
  return brokenWidths;
}

test('the open claim does not cover the queue in a small window', async () => {
  const admin = await openPage('/claims');

  const brokenWidths = await listBrokenWidths(admin, () => {
    const item = document.querySelector('.queue-item');
    const { x, y, width, height } = item.getBoundingClientRect();
    return !item.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

  assert.deepEqual(brokenWidths, []);
});

test('the list of leases fits a small window', async () => {
  const admin = await openPage('/leases');

  const brokenWidths = await listBrokenWidths(admin, () => {
    const table = document.querySelector('table');
    return table.offsetWidth > table.parentElement.clientWidth;
  });

  assert.deepEqual(brokenWidths, []);
});

test('the notice of a decision takes no space from the checks of the next claim', async () => {
  const admin = await openPage('/claims');
  const expectedBox = await admin.page.locator('.review-panel').boundingBox();

  await admin.submitForm('Approve');

  assert.deepEqual(await admin.page.locator('.review-panel').boundingBox(), expectedBox);
});
