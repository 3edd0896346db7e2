// The driver's steps run in the app's browser preview, and the staff steps in the console.
const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');

const { createClaim } = require('../../dev/backend/claims');
const { backend, createContext, signInAdmin } = require('./support');

const TIMEOUT_MS = 60_000;

let preview;

before(async () => {
  const { exportPreview, servePreview } = await import('../../dev/screenshots/preview.mjs');
  exportPreview();
  preview = await servePreview();
});

after(() => preview?.stop());

/** Opens the app as `driver`, and waits until it has registered for push. */
async function launchApp(driver) {
  const { createSceneContext } = await import('../../dev/screenshots/sceneContext.mjs');
  const page = await (await createContext({ width: 390, height: 844 })).newPage();
  page.setDefaultTimeout(TIMEOUT_MS);
  const app = createSceneContext({ page, backend, previewUrl: preview.url });
  const isRegistration = (response) =>
    response.request().method() === 'POST' && response.url().endsWith('/devices');
  await Promise.all([page.waitForResponse(isRegistration), app.openApp({ driver })]);
  const pushToken = await page.evaluate(() => window.fakes.pushGateway.token);
  return { ...app, listPushes: () => backend.listPushes(pushToken) };
}

async function waitForTimelineStep(app, stepName) {
  await app.page.getByTestId('claim-timeline').getByText(stepName, { exact: true }).waitFor();
}

test('check 5: staff approve and reimburse a photographed receipt', async () => {
  const driver = await backend.createDriver();
  const app = await launchApp(driver);
  await app.openTab('Claims');
  await app.pressButton('New claim');
  await app.pressButton('Take photo');
  await app.waitForText('Filled in from your receipt');
  assert.equal(await app.page.getByRole('textbox', { name: 'Amount' }).inputValue(), '82.40');
  await app.pressButton('Submit claim');
  await app.pressButton(/\$82\.40.*Submitted/);

  const admin = await signInAdmin(driver.provider, '/claims');
  await admin.waitForText('Amount matches the receipt');
  await admin.submitForm('Approve');
  await admin.followLink('Reimbursements');
  await admin.findField('Select all').check();
  await admin.submitConfirmedForm('Mark reimbursed');

  await waitForTimelineStep(app, 'Approved');
  await waitForTimelineStep(app, 'Reimbursed');
  assert.equal((await app.listPushes()).length, 2);
});

test('check 9: with the claims toggle off, a rejection updates the app and sends no push', async () => {
  const driver = await backend.createDriver();
  await createClaim(driver);
  const app = await launchApp(driver);
  await app.openTab('Settings');
  await app.pressButton(/Notifications/);
  await Promise.all([
    app.page.waitForResponse((response) => response.request().method() === 'PUT'),
    app.page.getByRole('switch', { name: 'Claims' }).first().click(),
  ]);
  await app.pressButton('Back');
  await app.openTab('Claims');
  await app.pressButton(/\$82\.40.*Submitted/);

  const admin = await signInAdmin(driver.provider, '/claims');
  await admin.fillFields({ 'Reason (needed to reject)': 'The photo is blurry' });
  await admin.submitForm('Reject');

  await waitForTimelineStep(app, 'Rejected');
  await app.waitForText('The photo is blurry');
  assert.deepEqual(await app.listPushes(), []);
});
