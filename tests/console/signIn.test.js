const assert = require('node:assert/strict');
const { test } = require('node:test');

const { backend, createVisitor, signInAdmin } = require('./support');

test('signing in by emailed code opens the page that was asked for', async () => {
  const admin = await signInAdmin(await backend.createProvider(), '/leases?q=sam');

  assert.equal(admin.page.url(), `${backend.url}/console/leases?q=sam`);
});

test('after a wrong code, a new code signs in', async () => {
  const { staff_email: email } = await backend.createProvider();
  const visitor = await createVisitor();
  await visitor.openPath('');
  await visitor.requestCode(email);
  await visitor.fillFields({ 'Six-digit code': '12345' });
  await visitor.submitForm('Sign in');
  await visitor.waitForText('That code is wrong or has expired.');

  await visitor.submitForm('Send a new code');
  await visitor.fillFields({ 'Six-digit code': await backend.getLatestCode(email) });
  await visitor.submitForm('Sign in');

  assert.equal(await visitor.page.title(), 'Claims · Novalane');
});

test('after signing out, a page asks to sign in', async () => {
  const admin = await signInAdmin(await backend.createProvider());

  await admin.submitForm('Sign out');
  await admin.openPath('/leases');

  assert.equal(await admin.page.title(), 'Sign in · Novalane');
});

test('a page loads nothing from another host', async () => {
  const { staff_email: email } = await backend.createProvider();
  const visitor = await createVisitor();
  const origins = new Set();
  visitor.page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await visitor.signIn(email);

  assert.deepEqual([...origins], [backend.url]);
});
