import { getRelativeDate } from '../../backend/rows.js';
import {
  EMPTY_DRIVER,
  EXTREME_DRIVER,
  openAsNewDriver,
  SEEDED_EMAIL,
  TYPICAL_DRIVER,
} from '../drivers.mjs';

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

function createScene(driverOptions, expectedText, appOptions) {
  return async function runScene(context) {
    await openAsNewDriver(context, driverOptions, appOptions);
    await context.waitForText(expectedText);
  };
}

async function openSeededHome({ openApp, waitForText }) {
  await openApp({ email: SEEDED_EMAIL });
  await waitForText('is ready');
}

async function openWithTwoLeases(context) {
  const driver = await context.backend.createDriver(TYPICAL_DRIVER);
  const { driver_ref, email } = driver.leaseRow;
  await context.backend.loadLease(driver.provider, {
    lease: {
      driver_ref,
      email,
      vehicle: '2021 Toyota Corolla Ascent Sport Hybrid',
      rego: 'DKT19R',
      start_date: getRelativeDate(-50, 'month'),
      closed_on: getRelativeDate(-14, 'month'),
    },
  });
  await context.openApp({ driver });
  await context.pressButton('Switch lease');
}

export const scenes = {
  seeded: openSeededHome,
  typical: createScene(TYPICAL_DRIVER, 'at risk'),
  extreme: createScene(EXTREME_DRIVER, 'budgets are at risk'),
  empty: createScene(EMPTY_DRIVER, 'None set up yet'),
  'no-features': createScene({ features: [] }, 'All on track'),
  'not-started': createScene(
    {
      lease: { start_date: getRelativeDate(20), next_deduction_date: getRelativeDate(24) },
      ...EMPTY_DRIVER,
    },
    'Your lease starts',
  ),
  ended: createScene({ lease: { start_date: getRelativeDate(-37, 'month') } }, 'Your term ended'),
  loading: createScene({}, 'Hello', { stalledPaths: /^\/lease$/ }),
  error: createScene({}, "We couldn't load this", { failedPaths: /^\/lease$/ }),
  'partial-error': createScene({}, "We couldn't load your balance", {
    failedPaths: /^\/(balance|budgets)$/,
  }),

  async 'hidden-balance'(context) {
    await openSeededHome(context);
    await context.pressButton('Hide balance');
  },

  async offline(context) {
    await openSeededHome(context);
    await context.setOnline(false);
  },

  async stale(context) {
    await openSeededHome(context);
    await context.page.evaluate(
      (offsetMs) => window.fakes.clock.shiftWallClock(offsetMs),
      TWO_DAYS_MS,
    );
    await context.setOnline(false);
  },

  async 'odometer-prompt'(context) {
    const { http } = context.backend;
    await http.put('/dev/clock', { now: `${new Date().getFullYear() + 1}-03-31T02:00:00Z` });
    try {
      await openAsNewDriver(context, { ...EMPTY_DRIVER, lease: { term_months: 60 } });
      await context.waitForText('31 March odometer reading');
    } finally {
      await http.put('/dev/clock', { now: null });
    }
  },

  async electric({ openApp, waitForText }) {
    await openApp({ email: 'zoe@example.com' });
    await waitForText('is ready');
  },

  switcher: openWithTwoLeases,

  async closed(context) {
    await openWithTwoLeases(context);
    await context.page.getByRole('radio', { name: 'Corolla' }).click();
    await context.waitForText('This lease closed');
  },
};
