import {
  createClaim,
  createReadings,
  decideClaim,
  enterChargingRates,
} from '../../backend/claims.js';
import { getRelativeDate } from '../../backend/rows.js';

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

async function openClaims(context, createSceneDriver = createDriver, appOptions = {}) {
  await context.openApp({ driver: await createSceneDriver(context.backend), ...appOptions });
  await context.waitForText('Available balance');
  await context.openTab('Claims');
}

async function openClaim(context, amount, createSceneDriver = createDriverWithClaims) {
  await openClaims(context, createSceneDriver);
  await context.pressButton(amount);
  await context.page.getByRole('button', { name: 'View receipt full screen' }).waitFor();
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

async function queueClaimOffline(context) {
  await openClaims(context, createDriverWithClaims);
  await context.waitForText('$82.40');
  await context.setOnline(false);
  await photographReceipt(context);
  await fillClaim(context, '18', 'Car wash');
  await context.pressButton('Submit claim');
  await context.waitForText('Queued');
  await context.waitUntilToastHides();
}

export const scenes = {
  async list(context) {
    await openClaims(context, createDriverWithClaims);
    await context.waitForText('$82.40');
  },

  async 'list-longest'(context) {
    await openClaims(context, createLongestDriver);
    await context.waitForText('$10,000.00');
  },

  async 'list-empty'(context) {
    await openClaims(context);
    await context.waitForText('No claims yet');
  },

  'list-loading': (context) => openClaims(context, createDriver, { stalledPaths: /^\/claims/ }),

  async 'list-error'(context) {
    await openClaims(context, createDriver, { failedPaths: /^\/claims/ });
    await context.waitForText("We couldn't load this");
  },

  'list-not-offered': (context) =>
    openClaims(context, (backend) => createDriver(backend, { features: ['km'] })),

  'list-offline': queueClaimOffline,

  async 'list-stale'(context) {
    await openClaims(context, createDriverWithClaims);
    await context.waitForText('$82.40');
    await context.page.evaluate(() => window.fakes.clock.advance(2 * 24 * 60 * 60 * 1000));
    await context.setOnline(false);
  },

  async 'list-needs-attention'(context) {
    await queueClaimOffline(context);
    await context.page.evaluate(() => (window.fakes.photoFiles.findUri = async () => null));
    await context.setOnline(true);
    await context.waitForText('Needs attention');
  },

  async new(context) {
    await openClaims(context);
    await context.pressButton('New claim');
  },

  async 'new-reading'(context) {
    await openClaims(context, createDriver, { stalledPaths: /^\/media/ });
    await photographReceipt(context);
    await context.waitForText('Reading your receipt');
  },

  async 'new-filled'(context) {
    await openClaims(context);
    await photographReceipt(context);
    await context.waitForText('Filled in from your receipt');
  },

  async 'new-duplicate'(context) {
    await openClaims(context, createDriverWithClaims);
    await photographReceipt(context);
    await context.waitForText('Possible duplicate');
  },

  async 'new-invalid'(context) {
    await openClaims(context);
    await context.pressButton('New claim');
    await context.pressButton('Submit claim');
  },

  async 'new-camera-denied'(context) {
    await openClaims(context);
    await context.page.evaluate(() => (window.fakes.camera.status = 'denied'));
    await photographReceipt(context);
    await context.waitForText('Camera access is off');
  },

  async 'new-longest'(context) {
    await openClaims(context, createLongestDriver);
    await context.waitForText('$10,000.00');
    await context.setOnline(false);
    await photographReceipt(context);
    await fillClaim(context, '9,999.99', LONG_CATEGORY);
    await context.page.getByText('payment may wait').scrollIntoViewIfNeeded();
  },

  detail: (context) => openClaim(context, '$82.40'),

  'detail-reimbursed': (context) => openClaim(context, '$79.35'),

  'detail-rejected-longest': (context) => openClaim(context, '$10,000.00', createLongestDriver),

  async 'detail-withdraw'(context) {
    await openClaim(context, '$82.40');
    await context.pressButton('Withdraw claim');
  },

  async 'detail-queued'(context) {
    await queueClaimOffline(context);
    await context.pressButton('$18.00');
  },

  async 'detail-offline'(context) {
    await openClaims(context, createDriverWithClaims);
    await context.waitForText('$35.00');
    await context.setOnline(false);
    await context.pressButton('$35.00');
    await context.waitForText('Why it was rejected');
  },

  async 'detail-loading'(context) {
    await openClaims(context, createDriverWithClaims, { stalledPaths: /^\/claims\// });
    await context.pressButton('$82.40');
  },

  async 'detail-photo-error'(context) {
    await openClaims(context, createDriverWithClaims, { failedPaths: /\/image$/ });
    await context.pressButton('$120.00');
    await context.waitForText("We couldn't load the photo");
  },

  async photo(context) {
    await openClaim(context, '$82.40');
    await context.pressButton('View receipt full screen');
    await context.page
      .getByRole('img', { name: 'Receipt photo' })
      .first()
      .dblclick({ force: true });
    await context.waitForText('250%');
  },

  async 'home-charging'(context) {
    await openClaims(context, createElectricDriver);
    await context.pressButton('Claim home charging');
    await context.waitForText('$69.35');
  },

  async 'home-charging-readings'(context) {
    await openClaims(context, createElectricDriver);
    await context.pressButton('Claim home charging');
    await context.pressButton('From reading');
  },

  async 'home-charging-list'(context) {
    await openClaims(context, createElectricDriver);
    await context.pressButton('Claim home charging');
    await context.pressButton('Take photo');
    await context.waitForText('Retake');
    await context.pressButton('Submit claim');
    await context.waitForText('$69.35');
    await context.page.getByText('Claim saved').waitFor();
  },

  async 'home-charging-detail'(context) {
    await scenes['home-charging-list'](context);
    await context.pressButton('$69.35');
    await context.waitForText('Withdraw claim');
  },
};
