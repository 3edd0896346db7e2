import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { getQueueKey } from '../../constants/storageKeys';
import { createNetworkError } from '../../dev/fakes/network';
import {
  advanceClock,
  getRelativeDate,
  openTab,
  pickDate,
  pressButton,
  relaunchApp,
  setOnline,
} from '../support';
import {
  countRequests,
  createReceiptUri,
  enterClaim,
  enterReading,
  fillClaim,
  findClaimRow,
  launchOnClaims,
  listServerClaims,
  queueReading,
  readSavedQueue,
  startClaim,
  submitForm,
  takePhoto,
  waitUntilQueueIsEmpty,
} from '../support/claims';

const MAX_BACKOFF_MS = 60_000;

const FAULTS = {
  'the request is lost': (config) => Promise.reject(createNetworkError(config)),
  'the reply is lost': async (config, send) => {
    await send();
    throw createNetworkError(config);
  },
  'the reply is 429': (config) => rejectWithStatus(config, 429),
  'the reply is 503': (config) => rejectWithStatus(config, 503),
};

function rejectWithStatus(config, status) {
  const response = { status, data: '', headers: {}, config };
  return Promise.reject(
    new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response),
  );
}

/** Applies `fault` to the first `faultCount` POSTs to `path`. */
function injectFault(phone, path, fault, faultCount = 1) {
  let remainingCount = faultCount;
  phone.network.intercept((config, send) => {
    const isTarget = config.method === 'post' && config.url === path && remainingCount > 0;
    if (!isTarget) return send();
    remainingCount -= 1;
    return fault(config, send);
  });
}

async function launchOffline() {
  const { driver, phone } = await launchOnClaims();
  await setOnline(phone, false);
  return { driver, phone };
}

async function expectOneClaimWithOneEvent(driver, phone) {
  await waitUntilQueueIsEmpty(phone, driver);
  const claims = await listServerClaims(driver);
  expect(claims).toMatchObject([{ amount: '18.00', state: 'submitted' }]);
  expect((await driver.api.get(`/claims/${claims[0].id}`)).events).toHaveLength(1);
}

describe.each(Object.keys(FAULTS))('when %s', (faultName) => {
  test.each(['/media', '/claims'])('at POST %s, the claim arrives once', async (path) => {
    const { driver, phone } = await launchOffline();
    await enterClaim();

    injectFault(phone, path, FAULTS[faultName]);
    await setOnline(phone, true);

    await expectOneClaimWithOneEvent(driver, phone);
    expect(countRequests(phone, `POST ${path}`)).toBe(2);
  });

  test('at POST /readings, the reading arrives once', async () => {
    const { driver, phone } = await launchOnClaims();
    injectFault(phone, '/readings', FAULTS[faultName]);

    await openTab('Kilometres');
    await enterReading('20000');
    await waitFor(() => expect(countRequests(phone, 'POST /readings')).toBe(2));
    await waitUntilQueueIsEmpty(phone, driver);

    expect((await driver.api.get('/readings')).items).toMatchObject([{ reading_km: 20000 }]);
  });
});

test.each(['/media', '/claims'])(
  'when the app is killed after the server took POST %s, the claim arrives once',
  async (path) => {
    const { driver, phone } = await launchOffline();
    await enterClaim();
    const onAccepted = jest.fn(() => new Promise(() => {}));
    injectFault(phone, path, (_config, send) => send().then(onAccepted));
    await setOnline(phone, true);
    await waitFor(() => expect(onAccepted).toHaveBeenCalled());

    await relaunchApp(phone);

    await expectOneClaimWithOneEvent(driver, phone);
  },
);

describe('when the connection drops just after the server accepts', () => {
  function disconnectAfterPost(phone, path) {
    phone.network.intercept((config, send) => {
      // Every read fails, so only the reply can put the record in the list.
      if (config.method === 'get') return Promise.reject(createNetworkError(config));
      return config.url === path ? send().finally(() => phone.network.setOnline(false)) : send();
    });
  }

  async function submitClaimAndDisconnect() {
    const { driver, phone } = await launchOffline();
    await enterClaim({ amount: '18.00' });
    disconnectAfterPost(phone, '/claims');
    await setOnline(phone, true);
    await waitUntilQueueIsEmpty(phone, driver);
  }

  test('a claim, it stays in the list as Submitted', async () => {
    await submitClaimAndDisconnect();

    expect(await findClaimRow('$18.00', 'Submitted')).toBeOnTheScreen();
  });

  test('a claim, its detail opens', async () => {
    await submitClaimAndDisconnect();

    await pressButton('$18.00');

    expect(await screen.findByTestId('claim-timeline')).toHaveTextContent(/^.?Submitted/);
  });

  test('a claim, entering it again gets the duplicate warning', async () => {
    await submitClaimAndDisconnect();

    await startClaim();
    await fillClaim({ amount: '18.00' });

    expect(await screen.findByText(/^You already have a claim for \$18\.00/)).toBeOnTheScreen();
  });

  test('a reading, it stays in the list', async () => {
    const { driver, phone } = await queueReading();
    disconnectAfterPost(phone, '/readings');

    await setOnline(phone, true);
    await waitUntilQueueIsEmpty(phone, driver);

    expect(await screen.findByText('20,000 km')).toBeOnTheScreen();
  });
});

test('a retry of the claim does not upload its photo again', async () => {
  const { driver, phone } = await launchOffline();
  await enterClaim();

  injectFault(phone, '/claims', FAULTS['the request is lost']);
  await setOnline(phone, true);
  await waitUntilQueueIsEmpty(phone, driver);

  expect(countRequests(phone, 'POST /media')).toBe(1);
});

test('failures back off to a minute, and twelve of them discard nothing', async () => {
  const { driver, phone } = await launchOffline();
  await enterClaim();
  injectFault(phone, '/claims', FAULTS['the reply is 503'], 12);
  const startTimer = jest.spyOn(phone.clock, 'startTimer');
  jest.spyOn(Math, 'random').mockReturnValue(0);

  await setOnline(phone, true);
  for (let failureCount = 1; failureCount <= 12; failureCount += 1) {
    await waitFor(() => expect(startTimer.mock.calls.length).toBeGreaterThanOrEqual(failureCount));
    await advanceClock(phone, MAX_BACKOFF_MS);
  }
  Math.random.mockRestore();

  await expectOneClaimWithOneEvent(driver, phone);
  const delaysInSeconds = startTimer.mock.calls.map(([, delayMs]) => delayMs / 1000);
  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60, 60, 60, 60, 60]);
});

test('a photo that the server no longer has is uploaded again', async () => {
  const { driver, phone } = await launchOffline();
  await enterClaim();
  const queue = JSON.parse(await readSavedQueue(phone, driver));
  queue.items[0].photo.imageKey = 'an-upload-that-has-expired';
  await phone.storage.setItem(getQueueKey(driver.session.driver_id), JSON.stringify(queue));
  await relaunchApp(phone);

  await setOnline(phone, true);

  await expectOneClaimWithOneEvent(driver, phone);
  expect(countRequests(phone, 'POST /claims')).toBe(2);
});

describe('a refusal', () => {
  /** Queues an $18.00 claim whose photo is not a JPEG, then a good $19.00 one, and reconnects. */
  async function launchWithRefusedClaim() {
    const { driver, phone } = await launchOffline();
    phone.camera.photoUri = `data:image/jpeg;base64,${btoa('not a JPEG')}`;
    await enterClaim({ amount: '18.00' });
    phone.camera.photoUri = createReceiptUri();
    await enterClaim({ amount: '19.00' });
    await setOnline(phone, true);
    await findClaimRow('$18.00', 'Needs attention');
    await findClaimRow('$19.00', 'Submitted');
    return { driver, phone };
  }

  test('shows its reason, lets the rest go on, and is not sent again', async () => {
    const { phone } = await launchWithRefusedClaim();
    expect(screen.getByText(/^We couldn't open this photo/)).toBeOnTheScreen();

    await advanceClock(phone, MAX_BACKOFF_MS);
    await relaunchApp(phone);
    await openTab('Claims');
    await findClaimRow('$18.00', 'Needs attention');

    expect(countRequests(phone, 'POST /media')).toBe(2);
  });

  test('can be edited with a new photo, and then arrives', async () => {
    const { driver, phone } = await launchWithRefusedClaim();

    await pressButton('Edit');
    await screen.findByDisplayValue('18.00');
    await takePhoto();
    await submitForm();

    await findClaimRow('$18.00', 'Submitted');
    expect(await listServerClaims(driver)).toHaveLength(2);
    await waitFor(() => expect(phone.photoFiles.listPaths()).toEqual([]));
  });

  test('can be discarded, with its photo, after a question', async () => {
    const { driver, phone } = await launchWithRefusedClaim();

    await pressButton('Discard');
    await pressButton('Discard claim');

    await waitUntilQueueIsEmpty(phone, driver);
    await waitFor(() => expect(phone.photoFiles.listPaths()).toEqual([]));
  });

  test('of the date keeps the photo through the edit', async () => {
    const { driver, phone } = await launchOffline();
    // The phone's clock is a week fast, so only the server knows that the date is in the future.
    phone.clock.shiftWallClock(7 * 24 * 60 * 60 * 1000);
    await enterClaim({ date: getRelativeDate(5) });
    await setOnline(phone, true);
    await screen.findByText("The receipt date can't be in the future.");

    await pressButton('Edit');
    await pickDate('Receipt date', getRelativeDate(-1));
    await submitForm();

    await expectOneClaimWithOneEvent(driver, phone);
  });

  test('is what a photo missing from the phone becomes', async () => {
    const { driver, phone } = await launchOffline();
    await enterClaim();
    await phone.photoFiles.deleteAll(driver.session.driver_id);

    await setOnline(phone, true);

    expect(await screen.findByText(/^The photo is no longer on this phone/)).toBeOnTheScreen();
  });
});
