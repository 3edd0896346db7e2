const assert = require('node:assert/strict');
const { test } = require('node:test');

const { createClaim, decideClaim } = require('../../dev/backend/claims');
const { backend, readDownload, signInAdmin } = require('./support');

/** Creates a driver with a claim for each of `amounts`, oldest first, and signs their provider in. */
async function openClaims(amounts, { isApproved = false } = {}) {
  const driver = await backend.createDriver({ balance: { available: '1000.00' } });
  const claims = [];
  for (const amount of amounts) claims.push(await createClaim(driver, { amount }));
  for (const claim of isApproved ? claims : []) await decideClaim(driver, claim, 'approved');
  const admin = await signInAdmin(driver.provider, isApproved ? '/reimbursements' : '/claims');
  const getClaim = (index) => driver.api.get(`/claims/${claims[index].id}`);
  return { admin, claims, driver, getClaim };
}

async function openBudgetRequest() {
  const driver = await backend.createDriver();
  const [category] = (await driver.api.get('/budgets')).items;
  const request = {
    category_id: category.id,
    new_annual: '3900.00',
    note: 'A <b>longer</b> drive',
  };
  await driver.api.post('/budget-requests', request);
  return { driver, admin: await signInAdmin(driver.provider, '/budget-requests') };
}

const getOpenAmount = (admin) => admin.page.locator('h2.headline').textContent();
const pressKeyAndWait = (admin, key) =>
  admin.runAndWaitForPage(() => admin.page.keyboard.press(key));

test('A approves the oldest claim and opens the next', async () => {
  const { admin, getClaim } = await openClaims(['10.00', '20.00']);

  await pressKeyAndWait(admin, 'a');

  assert.equal((await getClaim(0)).state, 'approved');
  assert.equal(await getOpenAmount(admin), '$20.00');
});

test('R, a reason and Enter reject a claim, and typing triggers no shortcut', async () => {
  const { admin, getClaim } = await openClaims(['10.00']);

  await admin.page.keyboard.press('r');
  await admin.page.keyboard.type('Not a tax invoice');
  await pressKeyAndWait(admin, 'Enter');

  const { state, reason } = await getClaim(0);
  assert.deepEqual({ state, reason }, { state: 'rejected', reason: 'Not a tax invoice' });
  await admin.waitForText('No claims waiting');
});

test('J and K move through the queue', async () => {
  const { admin } = await openClaims(['10.00', '20.00', '30.00']);

  for (const key of ['j', 'j', 'k']) await pressKeyAndWait(admin, key);

  assert.equal(await getOpenAmount(admin), '$20.00');
});

test('the state filter applies as soon as it changes', async () => {
  const { admin, claims, driver } = await openClaims(['10.00', '20.00']);
  await decideClaim(driver, claims[1], 'approved');

  await admin.runAndWaitForPage(() => admin.findField('State').selectOption('Approved'));

  assert.equal(await getOpenAmount(admin), '$20.00');
});

test("a lease's claims stay limited to it when the state filter changes", async () => {
  const { admin, driver } = await openClaims(['10.00']);
  await admin.followLink('Leases');
  await admin.followLink('Sam Example');
  await admin.runAndWaitForPage(() => admin.page.locator('.row-link').click());

  await admin.runAndWaitForPage(() => admin.findField('State').selectOption('Approved'));

  const headerText = await admin.page.locator('.queue > header').innerText();
  assert.match(
    headerText,
    new RegExp(`^Approved claims[^]*Only lease ${driver.leaseRow.lease_ref}`),
  );
});

test('the receipt zooms and rotates', async () => {
  const { admin } = await openClaims(['10.00']);
  const image = admin.page.locator('.viewer img[style]');
  const fitted = await image.boundingBox();

  await admin.findButton('Zoom in').click();
  const zoomed = await image.boundingBox();
  await admin.findButton('Rotate').click();

  assert.equal((zoomed.width / fitted.width).toFixed(1), '1.5');
  assert.equal(await image.evaluate((element) => element.style.rotate), '90deg');
});

test('a decision on a claim that the driver has withdrawn says so', async () => {
  const { admin, claims, driver, getClaim } = await openClaims(['10.00']);
  await driver.api.post(`/claims/${claims[0].id}/withdraw`);

  await admin.submitForm('Approve');

  await admin.waitForText('Someone else got there first: this claim was already withdrawn');
  assert.equal((await getClaim(0)).state, 'withdrawn');
});

test('the date paid starts as today', async () => {
  const { admin } = await openClaims(['10.00'], { isApproved: true });

  assert.equal(await admin.findField('Date paid').inputValue(), '2027-01-08');
});

test('selected claims are exported, then marked reimbursed with the date paid', async () => {
  const { admin, getClaim } = await openClaims(['10.00', '20.00', '5000.00'], { isApproved: true });
  await admin.findField('Select all').check();
  await admin.findRow('Above balance').getByRole('checkbox').uncheck();
  await admin.waitForText('$30.00');

  const csv = await readDownload(admin, () => admin.findButton('Export CSV').click());
  await admin.fillFields({ 'Date paid': '2027-01-07' });
  await admin.submitConfirmedForm('Mark reimbursed');

  assert.deepEqual(csv.match(/[\d.]+(?=\r\n)/g), ['10.00', '20.00']);
  assert.equal((await getClaim(1)).paid_on, '2027-01-07');
  assert.equal((await getClaim(2)).state, 'approved');
});

test('cancelling the dialog reimburses nothing', async () => {
  const { admin, getClaim } = await openClaims(['10.00'], { isApproved: true });
  await admin.findField('Select all').check();

  await admin.findButton('Mark reimbursed').click();
  await admin.findButton('Cancel').click();
  await admin.openPath('/reimbursements');

  assert.equal((await getClaim(0)).state, 'approved');
});

test('approving a budget request sets the budget and the typed deduction', async () => {
  const { admin, driver } = await openBudgetRequest();
  const deductionField = admin.findField('New fortnightly deduction, $');
  await admin.waitForText('A <b>longer</b> drive');
  assert.equal(await deductionField.inputValue(), '662.40');

  await deductionField.fill('$665');
  await pressKeyAndWait(admin, 'Enter');

  assert.equal((await driver.api.get('/budgets')).items[0].annual_budget, '3900.00');
  assert.equal((await driver.api.get('/lease')).next_deduction_amount, '665.00');
});

test('declining a budget request gives the driver the reason', async () => {
  const { admin, driver } = await openBudgetRequest();

  await admin.fillFields({ 'Reason for declining (optional)': 'Ask again in March' });
  await admin.submitForm('Decline');

  const [{ state, reason }] = (await driver.api.get('/budget-requests')).items;
  assert.deepEqual({ state, reason }, { state: 'declined', reason: 'Ask again in March' });
});
