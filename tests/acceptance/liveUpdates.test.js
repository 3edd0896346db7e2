import { once } from 'node:events';

import { screen } from '@testing-library/react-native';

import { advanceClock, backend, leaveApp, renderApp, setOnline, waitUntilLive } from '../support';

async function renderLiveApp() {
  const driver = await backend.createDriver();
  const phone = await renderApp({ driver });
  await screen.findByText('$1,842.15');
  await waitUntilLive(phone);
  return { driver, phone };
}

function importBalance(driver, available) {
  const row = { lease_ref: driver.leaseRow.lease_ref, available, as_of: new Date().toISOString() };
  return driver.feed.post('/feed/balances', [row]);
}

async function dropSocket(phone) {
  const socket = phone.network.sockets.at(-1);
  socket.terminate();
  await once(socket, 'close');
}

test('an import refreshes the open screen', async () => {
  const { driver } = await renderLiveApp();

  await importBalance(driver, '950.00');

  expect(await screen.findByText('$950.00')).toBeOnTheScreen();
});

test('a dropped socket reconnects and fetches what it missed', async () => {
  const { driver, phone } = await renderLiveApp();
  await dropSocket(phone);

  await importBalance(driver, '950.00');
  await advanceClock(phone, 1000);

  expect(await screen.findByText('$950.00')).toBeOnTheScreen();
});

test('coming back online fetches what was missed', async () => {
  const { driver, phone } = await renderLiveApp();
  await setOnline(phone, false);

  await importBalance(driver, '950.00');
  await setOnline(phone, true);

  expect(await screen.findByText('$950.00')).toBeOnTheScreen();
});

test('the socket closes in the background and a new one opens on return', async () => {
  const { phone } = await renderLiveApp();

  await leaveApp(phone, 1000);
  await waitUntilLive(phone);

  expect(phone.network.sockets.map((socket) => socket.readyState === 1)).toEqual([false, true]);
});
