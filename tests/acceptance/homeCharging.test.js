import { screen } from '@testing-library/react-native';

import { createReadings, enterChargingRates } from '../../dev/backend/claims';
import { backend, getRelativeDate, openTab, pressButton, setOnline } from '../support';
import {
  chooseOption,
  findClaimRow,
  launchOnClaims,
  listServerClaims,
  submitForm,
  takePhoto,
  waitUntilIdle,
  waitUntilQueueIsEmpty,
} from '../support/claims';

const ONE_RATE = [[getRelativeDate(-400), '5.47']];
const SIX_THOUSAND_KM = [
  [getRelativeDate(-150), 10000],
  [getRelativeDate(0), 16000],
];

async function launchWithElectricLease({
  rates = ONE_RATE,
  readings = SIX_THOUSAND_KM,
  isElectric = true,
} = {}) {
  const driver = await backend.createDriver({
    lease: { is_electric: isElectric },
    budgets: [{ category: 'Insurance' }, { category: 'Charging' }],
  });
  await enterChargingRates(backend, driver.provider, rates);
  await createReadings(driver, readings);
  return launchOnClaims({ driver });
}

async function enterHomeChargingClaim() {
  await pressButton('Claim home charging');
  await takePhoto();
  await submitForm();
}

async function chooseReading(label, kilometres) {
  await pressButton(label);
  await chooseOption(kilometres);
}

test('6,000 km at 5.47 c is claimed as $328.20 in the charging category', async () => {
  const { driver } = await launchWithElectricLease();

  await pressButton('Claim home charging');
  await screen.findByText('$328.20');
  await takePhoto();
  await submitForm();

  await findClaimRow('$328.20', 'Submitted');
  expect(await listServerClaims(driver)).toMatchObject([
    { kind: 'home_charging', category_name: 'Charging', distance_km: 6000 },
  ]);
});

test('a change of rate splits the distance by days', async () => {
  await launchWithElectricLease({
    rates: [
      [getRelativeDate(-400), '4.20'],
      [getRelativeDate(-10), '5.47'],
    ],
    readings: [
      [getRelativeDate(-30), 10000],
      [getRelativeDate(0), 11500],
    ],
  });

  await pressButton('Claim home charging');

  expect(await screen.findByText('$69.35')).toBeOnTheScreen();
  expect(screen.getByText('1,000 km at 4.20c')).toBeOnTheScreen();
  expect(screen.getByText('500 km at 5.47c')).toBeOnTheScreen();
});

test('the claim needs a photo of the odometer', async () => {
  await launchWithElectricLease();

  await pressButton('Claim home charging');
  await pressButton('Submit claim');

  expect(await screen.findByText('Add a photo of your odometer.')).toBeOnTheScreen();
});

test('readings in the wrong order are refused beside the field', async () => {
  await launchWithElectricLease();

  await pressButton('Claim home charging');
  await chooseReading('From reading', '16,000 km');

  expect(await screen.findByText(/^Choose an end reading that is higher/)).toBeOnTheScreen();
});

test('offline, the claim is queued by distance and gets its amount from the server', async () => {
  const { phone } = await launchWithElectricLease();
  await setOnline(phone, false);

  await enterHomeChargingClaim();
  await findClaimRow('Home charging', 'Queued');
  await setOnline(phone, true);

  expect(await findClaimRow('$328.20', 'Submitted')).toBeOnTheScreen();
});

describe('distance that is already claimed', () => {
  test('cannot be submitted again', async () => {
    const { driver, phone } = await launchWithElectricLease();
    await enterHomeChargingClaim();
    await waitUntilQueueIsEmpty(phone, driver);

    await pressButton('Claim home charging');
    await chooseReading('From reading', '10,000 km');
    await chooseReading('To reading', '16,000 km');

    expect(
      await screen.findByText(/^You've already claimed some of this distance/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit claim' })).toBeDisabled();
  });

  test('needs attention when it was queued twice offline', async () => {
    const { driver, phone } = await launchWithElectricLease();
    await setOnline(phone, false);
    await enterHomeChargingClaim();
    await enterHomeChargingClaim();

    await setOnline(phone, true);

    expect(
      await screen.findByText(/^You've already claimed some of this distance/),
    ).toBeOnTheScreen();
    expect(await listServerClaims(driver)).toHaveLength(1);
  });

  test('fixes the reading that it ends on', async () => {
    const { driver, phone } = await launchWithElectricLease();
    await enterHomeChargingClaim();
    await waitUntilQueueIsEmpty(phone, driver);

    await openTab('Kilometres');
    await screen.findByText('16,000 km');
    await waitUntilIdle();

    expect(screen.queryByRole('button', { name: 'Edit reading' })).toBeNull();
  });
});

test('with fewer than two readings the screen leads to Kilometres', async () => {
  await launchWithElectricLease({ readings: [] });

  await pressButton('Claim home charging');
  await pressButton('Add a reading');

  expect(await screen.findByRole('button', { name: 'Save reading' })).toBeOnTheScreen();
});

test.each([
  ['a lease that is not electric', { isElectric: false }],
  ['a provider without rates', { rates: [] }],
])('%s is not offered home charging', async (_name, options) => {
  await launchWithElectricLease(options);

  await screen.findByText('No claims yet');

  expect(screen.queryByText('Claim home charging')).toBeNull();
});
