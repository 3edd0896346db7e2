import {
  createClaim,
  createReadings,
  decideClaim,
  enterChargingRates,
} from '../../backend/claims.js';
import { getRelativeDate } from '../../backend/rows.js';

const TOAST_DURATION_MS = 4500;
const CATEGORIES = ['Fuel', 'Servicing', 'Tyres', 'Insurance', 'Car wash'];
const LONG_CATEGORY = 'Comprehensive insurance and roadside assistance';
const LONG_REASON =
  'The total includes a coffee and two sandwiches, which are not running costs. Please claim again for the fuel only, and make sure that the ABN of the service station is in the photo.';

function createDriver(backend, { categories = CATEGORIES, ...options } = {}) {
  const budgets = categories.map((category, index) => ({
    category,
    annual_budget: `${2600 - index * 400}.00`,
  }));
  return backend.createDriver({ budgets, ...options });
}

/** Returns a driver with a claim in each state. */
async function createDriverWithClaims(backend) {
  const driver = await createDriver(backend);
  const rows = [
    ['Tyres', '35.00', -29, ['rejected'], 'This receipt is for a bicycle tyre.'],
    ['Fuel', '79.35', -14, ['approved', 'reimbursed']],
    ['Servicing', '120.00', -5, ['approved']],
    ['Fuel', '82.40', -1, []],
  ];
  for (const [category, amount, dayOffset, states, reason] of rows) {
    const fields = { category, amount, receipt_date: getRelativeDate(dayOffset) };
    const claim = await createClaim(driver, fields);
    for (const state of states) await decideClaim(driver, claim, state, reason);
  }
  return driver;
}

async function createLongestDriver(backend) {
  const vehicle = '2026 Mercedes-Benz EQE 350 4MATIC AMG Line Premium Plus SUV';
  const categories = [LONG_CATEGORY, ...CATEGORIES];
  const driver = await createDriver(backend, { categories, lease: { vehicle } });
  const { driver_ref, email } = driver.leaseRow;
  const lease = { driver_ref, email, rego: 'OLD001', start_date: getRelativeDate(-30, 'month') };
  await backend.loadLease(driver.provider, { lease });
  const fields = { category: LONG_CATEGORY, amount: '10000.00' };
  await decideClaim(driver, await createClaim(driver, fields), 'rejected', LONG_REASON);
  return driver;
}

async function createElectricDriver(backend) {
  const categories = ['Charging', 'Insurance', 'Tyres'];
  const driver = await createDriver(backend, { categories, lease: { is_electric: true } });
  await enterChargingRates(backend, driver.provider, [
    [getRelativeDate(-400), '4.20'],
    [getRelativeDate(-10), '5.47'],
  ]);
  await createReadings(driver, [
    [getRelativeDate(-30), 10000],
    [getRelativeDate(0), 11500],
  ]);
  return driver;
}

async function openClaims(stage, createSceneDriver = createDriver, appOptions = {}) {
  await stage.openApp({ driver: await createSceneDriver(stage.backend), ...appOptions });
  await stage.waitForText('Available balance');
  await stage.openTab('Claims');
}

async function openClaim(stage, amount, createSceneDriver = createDriverWithClaims) {
  await openClaims(stage, createSceneDriver);
  await stage.pressButton(amount);
  await stage.page.getByRole('button', { name: 'View receipt full screen' }).waitFor();
}

async function photographReceipt({ pressButton }) {
  await pressButton('New claim');
  await pressButton('Take photo');
}

async function fillClaim({ page, typeText, pressButton }, amount, category) {
  await typeText('Amount', amount);
  await pressButton('Receipt date');
  await pressButton('Done');
  await page.getByRole('radio', { name: category }).click();
}

async function queueClaimOffline(stage) {
  await openClaims(stage, createDriverWithClaims);
  await stage.waitForText('$82.40');
  await stage.setOnline(false);
  await photographReceipt(stage);
  await fillClaim(stage, '18', 'Car wash');
  await stage.pressButton('Submit claim');
  await stage.waitForText('Queued');
  await stage.page.waitForTimeout(TOAST_DURATION_MS);
}

export const scenes = {
  async list(stage) {
    await openClaims(stage, createDriverWithClaims);
    await stage.waitForText('$82.40');
  },

  async 'list-longest'(stage) {
    await openClaims(stage, createLongestDriver);
    await stage.waitForText('$10,000.00');
  },

  async 'list-empty'(stage) {
    await openClaims(stage);
    await stage.waitForText('No claims yet');
  },

  'list-loading': (stage) => openClaims(stage, createDriver, { stalledPaths: /^\/claims/ }),

  async 'list-error'(stage) {
    await openClaims(stage, createDriver, { failedPaths: /^\/claims/ });
    await stage.waitForText("We couldn't load this");
  },

  'list-not-offered': (stage) =>
    openClaims(stage, (backend) => createDriver(backend, { features: ['km'] })),

  'list-offline': queueClaimOffline,

  async 'list-stale'(stage) {
    await openClaims(stage, createDriverWithClaims);
    await stage.waitForText('$82.40');
    await stage.page.evaluate(() => window.fakes.clock.advance(2 * 24 * 60 * 60 * 1000));
    await stage.setOnline(false);
  },

  async 'list-needs-attention'(stage) {
    await queueClaimOffline(stage);
    await stage.page.evaluate(() => (window.fakes.photoFiles.findUri = async () => null));
    await stage.setOnline(true);
    await stage.waitForText('Needs attention');
  },

  async new(stage) {
    await openClaims(stage);
    await stage.pressButton('New claim');
  },

  async 'new-reading'(stage) {
    await openClaims(stage, createDriver, { stalledPaths: /^\/media/ });
    await photographReceipt(stage);
    await stage.waitForText('Reading your receipt');
  },

  async 'new-filled'(stage) {
    await openClaims(stage);
    await photographReceipt(stage);
    await stage.waitForText('Filled in from your receipt');
  },

  async 'new-duplicate'(stage) {
    await openClaims(stage, createDriverWithClaims);
    await photographReceipt(stage);
    await stage.waitForText('Possible duplicate');
  },

  async 'new-invalid'(stage) {
    await openClaims(stage);
    await stage.pressButton('New claim');
    await stage.pressButton('Submit claim');
  },

  async 'new-camera-denied'(stage) {
    await openClaims(stage);
    await stage.page.evaluate(() => (window.fakes.camera.status = 'denied'));
    await photographReceipt(stage);
    await stage.waitForText('Camera access is off');
  },

  async 'new-longest'(stage) {
    await openClaims(stage, createLongestDriver);
    await stage.waitForText('$10,000.00');
    await stage.setOnline(false);
    await photographReceipt(stage);
    await fillClaim(stage, '9,999.99', LONG_CATEGORY);
    await stage.page.getByText('payment may wait').scrollIntoViewIfNeeded();
  },

  detail: (stage) => openClaim(stage, '$82.40'),

  'detail-reimbursed': (stage) => openClaim(stage, '$79.35'),

  'detail-rejected-longest': (stage) => openClaim(stage, '$10,000.00', createLongestDriver),

  async 'detail-withdraw'(stage) {
    await openClaim(stage, '$82.40');
    await stage.pressButton('Withdraw claim');
  },

  async 'detail-queued'(stage) {
    await queueClaimOffline(stage);
    await stage.pressButton('$18.00');
  },

  async 'detail-loading'(stage) {
    await openClaims(stage, createDriverWithClaims, { stalledPaths: /^\/claims\// });
    await stage.pressButton('$82.40');
  },

  async 'detail-photo-error'(stage) {
    await openClaims(stage, createDriverWithClaims, { failedPaths: /\/image$/ });
    await stage.pressButton('$120.00');
    await stage.waitForText("We couldn't load the photo");
  },

  async photo(stage) {
    await openClaim(stage, '$82.40');
    await stage.pressButton('View receipt full screen');
    await stage.page.getByRole('img', { name: 'Receipt photo' }).first().dblclick({ force: true });
    await stage.waitForText('250%');
  },

  async 'home-charging'(stage) {
    await openClaims(stage, createElectricDriver);
    await stage.pressButton('Claim home charging');
    await stage.waitForText('$69.35');
  },

  async 'home-charging-readings'(stage) {
    await openClaims(stage, createElectricDriver);
    await stage.pressButton('Claim home charging');
    await stage.pressButton('From reading');
  },

  async 'home-charging-list'(stage) {
    await openClaims(stage, createElectricDriver);
    await stage.pressButton('Claim home charging');
    await stage.pressButton('Take photo');
    await stage.waitForText('Retake');
    await stage.pressButton('Submit claim');
    await stage.waitForText('$69.35');
    await stage.page.getByText('Claim saved').waitFor();
  },

  async 'home-charging-detail'(stage) {
    await scenes['home-charging-list'](stage);
    await stage.pressButton('$69.35');
    await stage.waitForText('Withdraw claim');
  },
};
