const assert = require('node:assert/strict');
const { test } = require('node:test');

const { getRelativeDate } = require('../../dev/backend/rows');
const { backend, createVisitor, signInAdmin } = require('./support');

async function requestFeedStatus(feedKey) {
  const headers = { Authorization: `Bearer ${feedKey}` };
  return (await fetch(`${backend.url}/feed/claims`, { headers })).status;
}

test('features and contact details reach the driver', async () => {
  const driver = await backend.createDriver();
  const admin = await signInAdmin(driver.provider, '/settings');

  await admin.page.getByRole('checkbox', { name: /^Claims/ }).uncheck();
  await admin.fillFields({ Phone: '1300 555 123' });
  await admin.submitForm('Save settings');

  const { provider } = await driver.api.get('/lease');
  assert.deepEqual(provider.features, ['budget_change', 'statements', 'km']);
  assert.equal(provider.contact_phone, '1300 555 123');
});

test('a new time zone applies to the console', async () => {
  const admin = await signInAdmin(await backend.createProvider(), '/settings');

  await admin.findField('Time zone').selectOption('Perth');
  await admin.submitForm('Save settings');
  await admin.followLink('Audit log');

  await admin.waitForText('Times are in Australia/Perth.');
});

test('an added staff member signs in, and sees Settings only once made an admin', async () => {
  const admin = await signInAdmin(await backend.createProvider(), '/settings/staff');
  await admin.fillFields({ 'Work email': 'Pat@Example.com' });
  await admin.submitForm('Add');
  const member = await createVisitor();
  await member.signIn('pat@example.com', '/settings');
  await member.waitForText('Only admins can do this');

  await admin.submitForm('Make admin', admin.findRow('pat@example.com'));
  await member.openPath('/settings');

  assert.equal(await member.page.title(), 'Settings · Novalane');
});

test('an admin gives up their own role only after confirming', async () => {
  const admin = await signInAdmin(await backend.createProvider(), '/settings/staff');
  await admin.fillFields({ 'Work email': 'second.admin@example.com' });
  await admin.findField('Role').selectOption('Admin');
  await admin.submitForm('Add');

  await admin.submitConfirmedForm('Make staff', admin.findRow('(you)'));

  assert.equal(await admin.page.getByRole('status').innerText(), "You're no longer an admin.");
});

test('the last admin cannot be removed', async () => {
  const provider = await backend.createProvider();
  const admin = await signInAdmin(provider, '/settings/staff');

  await admin.submitConfirmedForm('Remove');

  await admin.waitForText('There must always be an admin.');
  assert.equal(await admin.findRow(provider.staff_email).count(), 1);
});

test('a replaced feed key is shown once, and the old one stops working', async () => {
  const provider = await backend.createProvider();
  const admin = await signInAdmin(provider, '/settings/feed-key');

  await admin.submitConfirmedForm('Replace the key');
  const newKey = await admin.page.locator('#feed-key').textContent();
  await admin.page.reload();

  assert.equal(await admin.page.getByText(newKey).count(), 0);
  assert.equal(await requestFeedStatus(newKey), 200);
  assert.equal(await requestFeedStatus(provider.feed_key), 401);
});

test('home charging is offered while the provider has a rate', async () => {
  const driver = await backend.createDriver({ lease: { is_electric: true } });
  const admin = await signInAdmin(driver.provider, '/settings/charging-rates');
  const getAvailability = async () => (await driver.api.get('/home-charging')).is_available;

  await admin.fillFields({ 'Starts on': getRelativeDate(-30), 'Cents per km': '5.47' });
  await admin.submitForm('Save rate');
  assert.equal(await getAvailability(), true);
  await admin.submitConfirmedForm('Remove');

  assert.equal(await getAvailability(), false);
});
