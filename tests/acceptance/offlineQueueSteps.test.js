import { screen, waitFor } from '@testing-library/react-native';

import { getQueueKey } from '../../constants/storageKeys';
import { createReadings, enterChargingRates } from '../../dev/backend/claims';
import { createNetworkError } from '../../dev/fakes/network';
import { backend, getRelativeDate, openTab, pressButton, relaunchApp, setOnline } from '../support';
import {
  countRequests,
  enterClaim,
  findClaimRow,
  launchOnClaims,
  listServerClaims,
  queueReading,
  readSavedQueue,
  submitForm,
  takePhoto,
  waitUntilQueueIsEmpty,
} from '../support/claims';

// Each queue function leaves the phone offline, with one item in the queue.

async function queueReceipt() {
  const { driver, phone } = await launchOnClaims();
  await setOnline(phone, false);
  await enterClaim({ amount: '18.00' });
  return { driver, phone };
}

async function queueReceiptWithExpiredUpload() {
  const { driver, phone } = await queueReceipt();
  const savedQueue = await readSavedQueue(phone, driver);
  await phone.storage.setItem(
    getQueueKey(driver.session.driver_id),
    savedQueue.replace('"imageKey":null', '"imageKey":"expired"'),
  );
  return { driver, phone: await relaunchApp(phone) };
}

async function queueHomeCharging() {
  const driver = await backend.createDriver({
    lease: { is_electric: true },
    budgets: [{ category: 'Charging' }],
  });
  await enterChargingRates(backend, driver.provider, [[getRelativeDate(-400), '5.00']]);
  await createReadings(driver, [
    [getRelativeDate(-30), 10000],
    [getRelativeDate(0), 11000],
  ]);
  const { phone } = await launchOnClaims({ driver });
  await setOnline(phone, false);
  await pressButton('Claim home charging');
  await takePhoto();
  await submitForm();
  return { driver, phone };
}

/** Goes online, and offline again at POST `path`. `lostMessage` is 'request', 'reply' or null. */
async function disconnectAtPost(phone, path, lostMessage) {
  const disconnect = jest.fn(() => phone.network.setOnline(false));
  phone.network.intercept(async (config, send) => {
    if (config.method !== 'post' || config.url !== path) return send();
    const response = lostMessage === 'request' ? null : await send();
    disconnect();
    if (lostMessage) throw createNetworkError(config);
    return response;
  });
  await setOnline(phone, true);
  await waitFor(() => expect(disconnect).toHaveBeenCalled());
  phone.network.intercept(null);
}

const ONE_RECEIPT = ['/claims', { amount: '18.00' }];

describe.each([
  ['a receipt', '/media', queueReceipt, ...ONE_RECEIPT],
  ['a receipt', '/claims', queueReceipt, ...ONE_RECEIPT],
  ['a receipt whose upload expired', '/media', queueReceiptWithExpiredUpload, ...ONE_RECEIPT],
  ['home charging', '/home-charging/claims', queueHomeCharging, '/claims', { amount: '50.00' }],
  ['a reading', '/readings', queueReading, '/readings', { reading_km: 20000 }],
])('%s, when the phone goes offline at POST %s', (_name, path, queueItem, listPath, expected) => {
  test.each([
    ['before the request arrives', 'request'],
    ['before the reply arrives', 'reply'],
    ['after the reply', null],
  ])('%s and the app is killed, arrives once', async (_moment, lostMessage) => {
    const { driver, phone } = await queueItem();
    await disconnectAtPost(phone, path, lostMessage);
    await relaunchApp(phone);

    await setOnline(phone, true);
    await waitUntilQueueIsEmpty(phone, driver);

    expect((await driver.api.get(listPath)).items).toMatchObject([expected]);
  });
});

describe('when the app is killed as an accepted item leaves the queue, an offline launch lists', () => {
  async function deliverAndRelaunch({ driver, phone }, path) {
    await disconnectAtPost(phone, path, null);
    await waitUntilQueueIsEmpty(phone, driver);
    await relaunchApp(phone);
  }

  test('the claim', async () => {
    await deliverAndRelaunch(await queueReceipt(), '/claims');

    await openTab('Claims');

    expect(await findClaimRow('$18.00', 'Submitted')).toBeOnTheScreen();
  });

  test('the reading', async () => {
    await deliverAndRelaunch(await queueReading(), '/readings');

    await openTab('Kilometres');

    expect(await screen.findByText('20,000 km')).toBeOnTheScreen();
  });
});

test("a proxy's page with status 200 does not count as acceptance", async () => {
  const { driver, phone } = await queueReceipt();
  phone.network.intercept((config, send) => {
    if (config.method !== 'post' || config.url !== '/claims') return send();
    phone.network.intercept(null);
    return { status: 200, data: '<h1>Down for maintenance</h1>', headers: {}, config };
  });

  await setOnline(phone, true);
  await waitUntilQueueIsEmpty(phone, driver);

  expect(await listServerClaims(driver)).toMatchObject([{ amount: '18.00' }]);
});

test('an accepted claim that could not be removed from the queue is resent, and stored once', async () => {
  const { driver, phone } = await queueReceipt();
  jest.spyOn(phone.storage, 'removeItem').mockRejectedValueOnce(new Error('I/O error'));

  await setOnline(phone, true);
  await waitUntilQueueIsEmpty(phone, driver);

  expect(countRequests(phone, 'POST /claims')).toBe(2);
  expect(await listServerClaims(driver)).toMatchObject([{ amount: '18.00' }]);
});
