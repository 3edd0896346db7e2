const assert = require('node:assert/strict');
const { test } = require('node:test');

const { createReadings } = require('../../dev/backend/claims');
const { getRelativeDate } = require('../../dev/backend/rows');
const { backend, readDownload, signInAdmin } = require('./support');

async function openLease(options) {
  const driver = await backend.createDriver(options);
  const admin = await signInAdmin(driver.provider, '/leases');
  await admin.followLink('Sam Example');
  return { admin, driver };
}

test('a search by rego leads to the lease and its readings', async () => {
  const driver = await backend.createDriver();
  await createReadings(driver, [[getRelativeDate(-1), 20150]]);
  await backend.loadLease(driver.provider, { lease: { driver_name: 'Jo Other', rego: 'ZZZ999' } });
  const admin = await signInAdmin(driver.provider, '/leases');

  await admin.fillFields({ 'Name, email, rego or reference': 'exa 482' });
  await admin.submitForm('Search');
  assert.equal(await admin.findRow('Jo Other').count(), 0);
  await admin.followLink('Sam Example');

  await admin.waitForText('20,150 km');
});

test('the driver of a lease that staff add can sign in', async () => {
  const admin = await signInAdmin(await backend.createProvider(), '/leases/new');
  await admin.fillFields({
    'Driver reference': 'D-1',
    Email: 'new.driver@example.com',
    'Year, make and model': '2026 Kia EV5',
    Rego: 'NEW001',
    'Lease reference': 'L-1',
    'Start date': getRelativeDate(-1, 'month'),
    'Term, months': 'four years',
    'Allowance, km a year': '15,000',
    'Residual, $': '$21,000',
    'Next deduction, $': '540.10',
    'Next deduction date': getRelativeDate(3),
  });
  await admin.submitForm('Add lease');

  // The refused field has the focus, and the other fields keep their values.
  await admin.page.locator(':focus').fill('48');
  await admin.submitForm('Add lease');

  const lease = await (await backend.signIn('new.driver@example.com')).api.get('/lease');
  assert.deepEqual([lease.term_months, lease.residual_amount], [48, '21000.00']);
});

test("changing the driver's email signs them out and lets the new address in", async () => {
  const { admin, driver } = await openLease();

  await admin.followLink('Edit lease');
  await admin.fillFields({ Email: 'changed@example.com' });
  await admin.submitForm('Save lease');

  await assert.rejects(driver.api.get('/lease'), { status: 401 });
  const { api } = await backend.signIn('changed@example.com');
  assert.equal((await api.get('/lease')).rego, 'EXA482');
});

test('an edited balance reaches the driver', async () => {
  const { admin, driver } = await openLease();

  await admin.followLink('Edit balance');
  await admin.fillFields({ 'Available balance, $': '-1,234.50' });
  await admin.submitForm('Save balance');

  assert.equal((await driver.api.get('/balance')).available, '-1234.50');
});

test('an added and an edited budget reach the driver', async () => {
  const { admin, driver } = await openLease();

  await admin.followLink('Add a budget');
  await admin.fillFields({ Category: 'Tyres', 'Annual budget, $': '600' });
  await admin.submitForm('Save budget');
  await admin.followLink('Edit Fuel');
  await admin.fillFields({ 'Annual budget, $': '3,000' });
  await admin.submitForm('Save budget');

  const { items } = await driver.api.get('/budgets');
  assert.deepEqual(
    items.map((category) => `${category.name} ${category.annual_budget}`),
    ['Fuel 3000.00', 'Tyres 600.00'],
  );
});

test('a stale form does not overwrite a change from the feed', async () => {
  const { admin, driver } = await openLease();
  await admin.followLink('Edit lease');
  await driver.feed.post('/feed/leases', [{ ...driver.leaseRow, rego: 'FED001' }]);

  await admin.fillFields({ Rego: 'OLD001' });
  await admin.submitForm('Save lease');
  await admin.followLink('Load the latest');

  assert.equal(await admin.findField('Rego').inputValue(), 'FED001');
});

test('the audit log finds an edit, with its author and its old and new values', async () => {
  const { admin, driver } = await openLease();
  await admin.followLink('Edit lease');
  await admin.fillFields({ Rego: 'NEW001' });
  await admin.submitForm('Save lease');

  await admin.followLink('Audit log');
  await admin.fillFields({ 'Email, action or lease reference': 'lease updated' });
  await admin.submitForm('Search');

  const rowText = await admin.page.locator('tbody tr').innerText();
  assert.match(rowText, new RegExp(`${driver.provider.staff_email}[^]*Rego: EXA482 → NEW001`));
});

test('the 31 March export shows a lease with no reading as missing', async () => {
  const driver = await backend.createDriver();
  const admin = await signInAdmin(driver.provider, '/leases');
  await admin.followLink('31 March odometer');

  const csv = await readDownload(admin, () => admin.page.getByText('Export CSV').click());

  assert.match(csv, new RegExp(`^${driver.leaseRow.lease_ref},.*,missing`, 'm'));
});
