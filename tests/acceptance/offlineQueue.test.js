import { screen, waitFor } from '@testing-library/react-native';

import { getQueueKey } from '../../constants/storageKeys';
import {
  backend,
  createPhone,
  getRelativeDate,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setOnline,
  signInWithCode,
  waitUntilCached,
} from '../support';
import {
  chooseOption,
  countRequests,
  enterClaim,
  enterReading,
  fillClaim,
  findClaimRow,
  launchOnClaims,
  listServerClaims,
  readSavedQueue,
  startClaim,
  submitForm,
  waitUntilIdle,
  waitUntilQueueIsEmpty,
} from '../support/claims';

/** Leaves the phone offline, with an $18.00 claim in the queue. */
async function launchWithQueuedClaim(driverOptions) {
  const { driver, phone } = await launchOnClaims(driverOptions);
  await setOnline(phone, false);
  await enterClaim({ amount: '18.00' });
  await findClaimRow('$18.00', 'Queued');
  return { driver, phone };
}

async function endSessionOnServer(driver, phone) {
  await driver.api.post('/auth/logout');
  await setOnline(phone, true);
  await screen.findByText('Email me a code');
}

test('check 11: a claim made offline is queued, then syncs as Submitted', async () => {
  const { driver, phone } = await launchWithQueuedClaim();
  expect(screen.getByText("Sends when you're back online")).toBeOnTheScreen();
  expect(await listServerClaims(driver)).toEqual([]);

  await setOnline(phone, true);

  expect(await findClaimRow('$18.00', 'Submitted')).toBeOnTheScreen();
  await waitFor(() => expect(phone.photoFiles.listPaths()).toEqual([]));
});

test('the form works from the saved cache after a launch without a connection', async () => {
  const { driver, phone } = await launchOnClaims();
  await waitUntilCached(phone, driver, '"/claims"');
  await waitUntilCached(phone, driver, '"/budgets"');
  await setOnline(phone, false);
  await relaunchApp(phone);

  await openTab('Claims');
  await enterClaim({ amount: '18.00' });

  expect(await findClaimRow('$18.00', 'Queued')).toBeOnTheScreen();
});

test('a queued claim opens with its photo, and follows it to the server', async () => {
  const { phone } = await launchWithQueuedClaim();

  await pressButton('$18.00');
  await screen.findByText('Saved on this phone');
  await screen.findByRole('button', { name: 'View receipt full screen' });
  await setOnline(phone, true);

  expect(await screen.findByRole('button', { name: 'Withdraw claim' })).toBeOnTheScreen();
});

test('a claim that was queued when the app was killed uploads its photo at the next launch', async () => {
  const { driver, phone } = await launchWithQueuedClaim();
  screen.unmount();

  phone.network.setOnline(true);
  await renderApp({ phone });
  await waitUntilQueueIsEmpty(phone, driver);

  const [claim] = await listServerClaims(driver);
  const image = await driver.api.get(`/claims/${claim.id}/image`, { responseType: 'arraybuffer' });
  expect(phone.camera.photoUri).toContain(Buffer.from(image).toString('base64'));
});

test('the queue names a photo by its file name, never by its path', async () => {
  const { driver, phone } = await launchWithQueuedClaim();

  expect(JSON.parse(await readSavedQueue(phone, driver))).toEqual({
    version: 1,
    items: [
      expect.objectContaining({
        photo: { fileName: expect.stringMatching(/^[\w-]+\.jpg$/), imageKey: null },
      }),
    ],
  });
});

test('claims and readings are sent in the order in which they were made', async () => {
  const { driver, phone } = await launchWithQueuedClaim();
  await openTab('Kilometres');
  await enterReading('20000');
  await screen.findByText('20,000 km');
  await openTab('Claims');
  await enterClaim({ amount: '19.00' });

  await setOnline(phone, true);
  await waitUntilQueueIsEmpty(phone, driver);

  expect(
    phone.network.requests.filter((request) => /^POST \/(media|claims|readings)/.test(request)),
  ).toEqual(['POST /media', 'POST /claims', 'POST /readings', 'POST /media', 'POST /claims']);
});

describe('after a 401', () => {
  test('the items sync when the same driver signs in', async () => {
    const { driver, phone } = await launchWithQueuedClaim();
    await endSessionOnServer(driver, phone);

    await signInWithCode(driver.email);
    await openTab('Claims');

    expect(await findClaimRow('$18.00', 'Submitted')).toBeOnTheScreen();
  });

  test('another driver sees none of them and sends none of them', async () => {
    const { driver, phone } = await launchWithQueuedClaim();
    const otherDriver = await backend.createDriver();
    await endSessionOnServer(driver, phone);
    const savedQueue = await readSavedQueue(phone, driver);
    const uploadCount = countRequests(phone, 'POST /media');

    screen.unmount();
    await renderApp({ driver: otherDriver, phone });
    await openTab('Claims');
    await screen.findByText('No claims yet');
    await waitUntilIdle();

    expect(countRequests(phone, 'POST /media')).toBe(uploadCount);
    expect(await readSavedQueue(phone, driver)).toBe(savedQueue);
  });
});

test('signing out warns about queued items, then deletes them and their photos', async () => {
  const { driver, phone } = await launchWithQueuedClaim();

  await openTab('Settings');
  await pressButton('Sign out');
  await screen.findByText('1 claim or reading has not been sent yet. Signing out deletes it.');
  await pressButton('Delete and sign out');

  await waitUntilQueueIsEmpty(phone, driver);
  await waitFor(() => expect(phone.photoFiles.listPaths()).toEqual([]));
});

describe('with two leases', () => {
  async function switchLease(vehicle) {
    await pressButton(/^Switch lease/);
    await chooseOption(vehicle);
  }

  /** The default lease has the rego EXA482, and the other is a Kia Carnival. */
  async function createDriverWithTwoLeases() {
    const driver = await backend.createDriver();
    const { driver_ref, email } = driver.leaseRow;
    const car = {
      vehicle: 'Kia Carnival',
      rego: 'OLD001',
      start_date: getRelativeDate(-20, 'month'),
    };
    await backend.loadLease(driver.provider, { lease: { driver_ref, email, ...car } });
    return driver;
  }

  test("a refusal is pointed out from the other lease's list", async () => {
    const { driver, phone } = await launchWithQueuedClaim({
      driver: await createDriverWithTwoLeases(),
    });
    await phone.photoFiles.deleteAll(driver.session.driver_id);
    await setOnline(phone, true);

    await switchLease('Kia Carnival');

    expect(await screen.findByText(/^A claim for EXA482 needs attention/)).toBeOnTheScreen();
  });

  test('each item shows under its own lease, and is sent to it', async () => {
    const driver = await createDriverWithTwoLeases();
    const [firstLease, secondLease] = (await driver.api.get('/leases')).items;
    const { phone } = await launchOnClaims({ driver });
    phone.network.failRequests(/^\/media/);
    await enterClaim({ amount: '18.00' });
    await openTab('Kilometres');
    await enterReading('20000');
    await screen.findByText('20,000 km');
    await openTab('Claims');

    await switchLease('Kia Carnival');
    await screen.findByText('No claims yet');
    phone.network.intercept(null);
    await setOnline(phone, true);
    await waitUntilQueueIsEmpty(phone, driver);

    const listReadings = (lease) => driver.api.get('/readings', { params: { lease_id: lease.id } });
    expect(await listServerClaims(driver, { lease_id: firstLease.id })).toHaveLength(1);
    expect((await listReadings(firstLease)).items).toHaveLength(1);
    expect((await listReadings(secondLease)).items).toEqual([]);
  });
});

describe("when the phone's storage fails", () => {
  test.each([
    ['the queue', (phone) => jest.spyOn(phone.storage, 'setItem')],
    ['the photo', (phone) => jest.spyOn(phone.photoFiles, 'save')],
  ])(
    'a failure to save %s is shown, and the form can be submitted again',
    async (_name, spyOnSave) => {
      const { phone } = await launchOnClaims();
      await startClaim();
      await fillClaim({ amount: '18.00' });
      const saveSpy = spyOnSave(phone).mockRejectedValue(new Error('disk full'));

      await pressButton('Submit claim');
      await screen.findByText(/^We couldn't save this on your phone/);
      expect(phone.photoFiles.listPaths()).toEqual([]);
      saveSpy.mockRestore();
      await submitForm();

      expect(await findClaimRow('$18.00', 'Submitted')).toBeOnTheScreen();
    },
  );

  test.each([
    ['a later format', '{"version":2,"entries":[{"id":"a"}]}'],
    ['truncated JSON', '{"version":1,"items":[{"id":"a"'],
    ['malformed items', '{"version":1,"items":[null]}'],
  ])('a saved queue with %s is reported and never overwritten', async (_name, savedQueue) => {
    const driver = await backend.createDriver();
    const phone = createPhone();
    await phone.storage.setItem(getQueueKey(driver.session.driver_id), savedQueue);
    await renderApp({ driver, phone });
    await openTab('Kilometres');
    await screen.findByText(/^We can't open the unsent claims/);

    await enterReading('20000');

    await waitFor(() => expect(screen.getAllByText(/^We can't open the unsent/)).toHaveLength(2));
    expect(screen.getByLabelText('Odometer (km)')).toHaveDisplayValue('20000');
    expect(await readSavedQueue(phone, driver)).toBe(savedQueue);
  });
});
