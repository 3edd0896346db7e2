import { screen, waitFor } from '@testing-library/react-native';

import { createReadings } from '../../dev/backend/claims';
import { formatDate } from '../../utils/dates';
import {
  advanceClock,
  backend,
  createPhone,
  getRelativeDate,
  openTab,
  pressButton,
  renderApp,
  setOnline,
  typeText,
  waitUntilGone,
} from '../support';
import {
  countRequests,
  enterReading,
  readSavedQueue,
  waitUntilIdle,
  waitUntilQueueIsEmpty,
} from '../support/claims';

const DAY_MS = 24 * 60 * 60 * 1000;
const TODAY = getRelativeDate(0);
const START_DATE = getRelativeDate(-365);

/** Launches on Kilometres with a lease that began 365 days ago and `readings` ([date, km]). */
async function launchOnKilometres({ readings = [], lease, features, phone } = {}) {
  const driver = await backend.createDriver({
    features,
    lease: { start_date: START_DATE, ...lease },
  });
  await createReadings(driver, readings);
  const launchedPhone = await renderApp({ driver, phone });
  await openTab('Kilometres');
  await waitUntilIdle();
  return { driver, phone: launchedPhone };
}

async function listServerKilometres(driver) {
  return (await driver.api.get('/readings')).items.map((reading) => reading.reading_km);
}

function expectServerKilometres(driver, expectedKilometres) {
  return waitFor(async () =>
    expect(await listServerKilometres(driver)).toEqual(expectedKilometres),
  );
}

describe('the figures', () => {
  test('with no reading, show the allowance and ask for the first', async () => {
    await launchOnKilometres();

    expect(await screen.findByText(/^Add your first reading/)).toBeOnTheScreen();
    expect(screen.getAllByText('15,000')).toHaveLength(2);
  });

  test('with one reading, have no projection', async () => {
    await launchOnKilometres({ readings: [[TODAY, 20000]] });

    expect(await screen.findByText(/^Add a reading on a later day/)).toBeOnTheScreen();
    expect(screen.getByText('Not yet')).toBeOnTheScreen();
  });

  test('from the reading at delivery, compare the distance with the allowance', async () => {
    await launchOnKilometres({ lease: { start_odometer_km: 12 }, readings: [[TODAY, 17012]] });

    expect(await screen.findByText('17,000 km')).toBeOnTheScreen();
    expect(screen.getByText('2,000 km over pace')).toBeOnTheScreen();
    expect(
      screen.getByText(/^At this pace you'll finish .* over your 45,0\d\d km allowance/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Chart of 17,000 km driven, against/)).toBeOnTheScreen();
  });

  describe('from a later baseline', () => {
    const readings = [
      [getRelativeDate(-73), 14000],
      [TODAY, 17000],
    ];

    test('say since when, and claim no over or under', async () => {
      await launchOnKilometres({ readings });

      expect(
        await screen.findByText(`Driven since ${formatDate(readings[0][0])}`),
      ).toBeOnTheScreen();
      expect(
        screen.getByText("At this pace you'd drive about 15,000 km a year."),
      ).toBeOnTheScreen();
      expect(screen.queryByText(/(over|under) pace/)).toBeNull();
    });

    test('cover the whole lease once the reading at delivery is added', async () => {
      await launchOnKilometres({ readings });

      await pressButton('Add the reading at delivery');
      await enterReading('10');

      expect(await screen.findByText('1,990 km over pace')).toBeOnTheScreen();
    });
  });
});

describe('a new reading', () => {
  test('check 7: below the latest is rejected with an error', async () => {
    const { driver, phone } = await launchOnKilometres({
      readings: [[getRelativeDate(-7), 20000]],
    });

    await enterReading('19,500');

    expect(
      await screen.findByText(/^This is lower than your previous reading, 20,000 km/),
    ).toBeOnTheScreen();
    expect(await readSavedQueue(phone, driver)).toBeNull();
    expect(countRequests(phone, 'POST /readings')).toBe(0);
  });

  test.each(['20,150', '20 150'])('typed as %j is saved as 20150, dated today', async (text) => {
    const { driver } = await launchOnKilometres();

    await enterReading(text);

    await expectServerKilometres(driver, [20150]);
    expect((await driver.api.get('/readings')).items[0].date).toBe(TODAY);
    expect(screen.getByLabelText('Odometer (km)')).toHaveDisplayValue('');
  });

  test('between two others is accepted, and leaves the distance driven alone', async () => {
    const { driver, phone } = await launchOnKilometres({
      readings: [
        [getRelativeDate(-61), 20000],
        [TODAY, 23000],
      ],
    });

    await enterReading('21500', getRelativeDate(-30));
    await expectServerKilometres(driver, [23000, 21500, 20000]);
    await waitUntilQueueIsEmpty(phone, driver);

    expect(screen.getByText('3,000 km')).toBeOnTheScreen();
  });

  test('on the date of another replaces it, after a question if it is lower', async () => {
    const { driver } = await launchOnKilometres({ readings: [[TODAY, 20000]] });

    await enterReading('19500');
    await screen.findByText(/^It's lower than 20,000 km/);
    await pressButton('Yes, save it');

    await expectServerKilometres(driver, [19500]);
  });

  test('over 1,000 km a day is confirmed, and an edit then corrects every screen', async () => {
    await launchOnKilometres({ readings: [[getRelativeDate(-30), 20000]] });

    await enterReading('120000');
    await screen.findByText(/^That's 3,333 km a day/);
    await pressButton('Yes, save it');
    await screen.findByText('100,000 km');
    await pressButton('Edit reading');
    await screen.findByDisplayValue('120,000');
    await enterReading('21000');

    expect(await screen.findByText('1,000 km')).toBeOnTheScreen();
    await openTab('Home');
    expect(await screen.findByText('1,000 km driven')).toBeOnTheScreen();
  });

  test('is dated today even when the tab was opened yesterday', async () => {
    const { driver, phone } = await launchOnKilometres();
    await advanceClock(phone, DAY_MS);
    await setOnline(phone, false);

    await enterReading('20000');
    await screen.findByText('Queued');

    expect(await readSavedQueue(phone, driver)).toContain(getRelativeDate(1));
  });
});

describe('offline', () => {
  test('a reading shows as queued, then syncs', async () => {
    const { driver, phone } = await launchOnKilometres();
    await setOnline(phone, false);

    await enterReading('20000');
    await screen.findByText('Queued');
    await setOnline(phone, true);
    await waitUntilGone('Queued');

    expect(await listServerKilometres(driver)).toEqual([20000]);
  });

  test('a reading is checked against those still queued', async () => {
    const { phone } = await launchOnKilometres();
    await setOnline(phone, false);
    await enterReading('20000', getRelativeDate(-3));
    await screen.findByText('Queued');

    await enterReading('19500');

    expect(await screen.findByText(/^This is lower than your previous reading/)).toBeOnTheScreen();
  });

  test('a reading that another phone has overtaken needs attention, and can be edited', async () => {
    const { driver, phone } = await launchOnKilometres();
    await setOnline(phone, false);
    await enterReading('20000');
    await screen.findByText('Queued');
    await createReadings(driver, [[getRelativeDate(-2), 20400]]);

    await setOnline(phone, true);
    await screen.findByText('Needs attention');
    await pressButton('Edit');
    await screen.findByDisplayValue('20,000');
    await enterReading('20500');

    await expectServerKilometres(driver, [20500, 20400]);
  });

  test('an edit says that it needs a connection, and keeps what was typed', async () => {
    const { phone } = await launchOnKilometres({ readings: [[TODAY, 20000]] });
    await setOnline(phone, false);

    await pressButton('Edit reading');
    await screen.findByText('Changing a reading needs a connection.');
    await typeText('Odometer (km)', '20100');
    await pressButton('Save reading');
    await screen.findByText(/^We couldn't reach Novalane/);

    expect(screen.getByLabelText('Odometer (km)')).toHaveDisplayValue('20100');
  });
});

test('only the latest reading can be deleted, after a question', async () => {
  const { driver } = await launchOnKilometres({
    readings: [
      [getRelativeDate(-30), 20000],
      [TODAY, 21000],
    ],
  });
  expect(await screen.findAllByRole('button', { name: 'Delete reading' })).toHaveLength(1);

  await pressButton('Delete reading');
  await pressButton('Yes, delete');

  await waitUntilGone('21,000 km');
  expect(await listServerKilometres(driver)).toEqual([20000]);
});

test('the question closes after a deletion even when the list cannot be refreshed', async () => {
  const { phone } = await launchOnKilometres({ readings: [[TODAY, 21000]] });
  phone.network.failRequests(/^\/readings$/);

  await pressButton('Delete reading');
  await pressButton('Yes, delete');
  await screen.findByText('Reading deleted');

  expect(screen.queryByText('Delete this reading?')).toBeNull();
});

test('a provider without kilometres shows "Not offered by your provider."', async () => {
  await launchOnKilometres({ features: ['claims'] });

  expect(
    await screen.findByRole('heading', { name: 'Not offered by your provider.' }),
  ).toBeOnTheScreen();
});

test('a closed lease shows its readings and takes no new one', async () => {
  await launchOnKilometres({ lease: { start_odometer_km: 12, closed_on: getRelativeDate(-3) } });

  expect(await screen.findByText('12 km')).toBeOnTheScreen();
  expect(screen.queryByText('Save reading')).toBeNull();
});

describe('on 2 April', () => {
  afterEach(() => backend.http.put('/dev/clock', { now: null }));

  test('the prompt adds a reading dated 31 March, and then goes', async () => {
    const year = new Date().getFullYear() + 1;
    const now = new Date(year, 3, 2, 12);
    await backend.http.put('/dev/clock', { now: now.toISOString() });
    const phone = createPhone();
    phone.clock.shiftWallClock(now - Date.now());
    const { driver } = await launchOnKilometres({ phone });

    await pressButton('Add your 31 March reading');
    await enterReading('20000');
    await expectServerKilometres(driver, [20000]);
    await waitUntilQueueIsEmpty(phone, driver);

    expect(screen.getByText(`31 Mar ${year}`)).toBeOnTheScreen();
    expect(screen.queryByText('Add your 31 March reading')).toBeNull();
  });
});
