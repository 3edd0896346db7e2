const assert = require('node:assert/strict');
const { readFile } = require('node:fs/promises');
const { test } = require('node:test');

const { formatCsv, SAMPLE_PDF } = require('../../dev/backend/console');
const { createLeaseRow, getRelativeDate } = require('../../dev/backend/rows');
const { uploadStatement } = require('../../dev/backend/statements');
const { backend, readDownload, signInAdmin } = require('./support');

async function openConsole(path) {
  const driver = await backend.createDriver({ balance: null });
  return { driver, admin: await signInAdmin(driver.provider, path) };
}

async function listStatementEnds(driver) {
  return (await driver.api.get('/statements')).items.map((statement) => statement.period_end);
}

test('many statements upload at once, with a result for each file', async () => {
  const { admin, driver } = await openConsole('/statements');
  const { lease_ref: leaseRef } = driver.leaseRow;

  await admin.chooseFiles({
    [`${leaseRef}_2026-07-01_2026-09-30.pdf`]: SAMPLE_PDF,
    'L-404_2026-07-01_2026-09-30.pdf': SAMPLE_PDF,
    [`${leaseRef}_2026-10-01_2026-12-31.pdf`]: SAMPLE_PDF,
  });
  await admin.submitForm('Upload files');

  assert.match(await admin.findRow('L-404').innerText(), /No lease has this reference/);
  assert.deepEqual(await listStatementEnds(driver), ['2026-12-31', '2026-09-30']);
});

test('one statement uploads under any file name, and downloads again', async () => {
  const { admin, driver } = await openConsole('/statements/new');

  await admin.fillFields({
    'Lease reference': driver.leaseRow.lease_ref,
    'Period starts': '2026-12-01',
    'Period ends': '2026-12-31',
  });
  await admin.chooseFiles({ 'Scan 12.pdf': SAMPLE_PDF });
  await admin.submitForm('Upload statement');

  const content = await readDownload(admin, () => admin.page.getByText('Download').click());
  assert.equal(content, SAMPLE_PDF);
});

test('a removed statement is gone for the driver', async () => {
  const driver = await backend.createDriver();
  await uploadStatement(driver);
  const admin = await signInAdmin(driver.provider, '/statements');

  await admin.submitConfirmedForm('Remove');

  assert.deepEqual(await listStatementEnds(driver), []);
});

test('an import shows what would change, and changes it only when confirmed', async () => {
  const { admin, driver } = await openConsole();
  const file = formatCsv([{ ...driver.leaseRow, rego: 'NEW001' }, createLeaseRow()]);

  await admin.previewImport('Leases', { 'leases.csv': file });
  await admin.waitForText('Rego: EXA482 → NEW001');
  assert.equal((await driver.api.get('/lease')).rego, 'EXA482');
  await admin.submitForm('Confirm import');
  await admin.waitForText('Imported.');

  assert.equal((await driver.api.get('/lease')).rego, 'NEW001');
});

// The workbook has a title above its header, and one lease with date cells and currency cells.
test('a lease imported from an XLSX workbook reaches its driver', async () => {
  const admin = await signInAdmin(await backend.createProvider());
  const workbook = await readFile(require.resolve('./fixtures/leases.xlsx'));

  await admin.previewImport('Leases', { 'leases.xlsx': workbook });
  await admin.submitForm('Confirm import');
  await admin.waitForText('Imported.');

  const lease = await (await backend.signIn('workbook.driver@example.com')).api.get('/lease');
  assert.deepEqual(
    [lease.vehicle, lease.start_date, lease.residual_amount],
    ['2026 Škoda Elroq', '2026-11-03', '19409.70'],
  );
});

test('a file with errors lists them by row and cannot be confirmed', async () => {
  const { admin } = await openConsole();
  const file = formatCsv([createLeaseRow(), createLeaseRow({ pay_frequency: 'daily' })]);

  await admin.previewImport('Leases', { 'leases.csv': file });

  assert.match(await admin.findRow('"daily"').innerText(), /^3\s+pay_frequency/);
  assert.equal(await admin.findButton('Confirm import').count(), 0);
});

test('balances take their date from the form when the file has none', async () => {
  const { admin, driver } = await openConsole('/imports?kind=balances');
  const file = formatCsv([{ lease_ref: driver.leaseRow.lease_ref, available: '250.00' }]);

  await admin.fillFields({ 'Figures as of': getRelativeDate(-1) });
  await admin.chooseFiles({ 'balances.csv': file });
  await admin.submitForm('Preview import');
  await admin.submitForm('Confirm import');
  await admin.waitForText('Imported.');

  assert.equal((await driver.api.get('/balance')).available, '250.00');
});

test('the history lists a discarded console import above the feed imports', async () => {
  const { admin } = await openConsole();
  await admin.previewImport('Leases', { 'mistake.csv': formatCsv([createLeaseRow()]) });

  await admin.findButton('Discard').click();
  await admin.waitForText('Import discarded.');

  const rowTexts = await admin.page.locator('tbody tr').allInnerTexts();
  assert.match(rowTexts[0], /mistake\.csv[^]*Discarded/);
  assert.match(rowTexts[1], /Sent by your feed[^]*Completed/);
});

test('a downloaded template names the columns', async () => {
  const { admin } = await openConsole('/imports');
  const link = admin.page.locator('a[href$="/templates/balances"]');

  assert.match(await readDownload(admin, () => link.click()), /^\uFEFFlease_ref,available,as_of/);
});
