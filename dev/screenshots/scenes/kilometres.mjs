import { createReadings } from '../../backend/claims.js';
import { getRelativeDate } from '../../backend/rows.js';

const createRows = (rows) => rows.map(([dayOffset, km]) => [getRelativeDate(dayOffset), km]);

const TYPICAL = {
  lease: { start_odometer_km: 12 },
  readings: createRows([
    [-340, 3400],
    [-255, 8300],
    [-170, 11400],
    [-80, 16710],
    [-2, 20000],
  ]),
};

async function openKilometres(context, { readings = [], appOptions, ...driverOptions } = {}) {
  const driver = await context.backend.createDriver(driverOptions);
  await createReadings(driver, readings);
  await context.openApp({ driver, ...appOptions });
  await context.waitForText('Available balance');
  await context.openTab('Kilometres');
  return driver;
}

async function enterReading({ typeText, pressButton }, kilometres) {
  await typeText('Odometer (km)', kilometres);
  await pressButton('Save reading');
}

async function queueReadingOffline(context) {
  const driver = await openKilometres(context, TYPICAL);
  await context.waitForText('Driven so far');
  await context.setOnline(false);
  await enterReading(context, '20150');
  await context.waitUntilToastHides();
  return driver;
}

export const scenes = {
  typical: (context) => openKilometres(context, TYPICAL),

  'no-reading': (context) => openKilometres(context),

  'one-reading': (context) => openKilometres(context, { readings: createRows([[-2, 20000]]) }),

  'delivery-only': (context) => openKilometres(context, { lease: TYPICAL.lease }),

  'later-baseline': (context) => openKilometres(context, { readings: TYPICAL.readings.slice(2) }),

  longest: (context) =>
    openKilometres(context, {
      lease: { start_odometer_km: 104500, annual_km_allowance: 120000, term_months: 60 },
      readings: createRows([[-2, 488888]]),
    }),

  closed: (context) =>
    openKilometres(context, { lease: { ...TYPICAL.lease, closed_on: getRelativeDate(-3) } }),

  loading: (context) => openKilometres(context, { appOptions: { stalledPaths: /^\/readings/ } }),

  async error(context) {
    await openKilometres(context, { appOptions: { failedPaths: /^\/readings/ } });
    await context.waitForText("We couldn't load this");
  },

  'not-offered': (context) => openKilometres(context, { features: ['claims'] }),

  async invalid(context) {
    await openKilometres(context, TYPICAL);
    await enterReading(context, '19500');
  },

  async 'pace-confirmation'(context) {
    await openKilometres(context, TYPICAL);
    await enterReading(context, '25000');
  },

  async queued(context) {
    await queueReadingOffline(context);
    await context.page.getByText('Queued').scrollIntoViewIfNeeded();
  },

  async 'needs-attention'(context) {
    const driver = await queueReadingOffline(context);
    await createReadings(driver, createRows([[-1, 20400]]));
    await context.setOnline(true);
    await context.page.getByRole('button', { name: 'Discard' }).scrollIntoViewIfNeeded();
  },

  async edit(context) {
    await openKilometres(context, TYPICAL);
    await context.pressButton('Edit reading');
  },

  async delete(context) {
    await openKilometres(context, TYPICAL);
    await context.pressButton('Delete reading');
  },

  async 'fbt-prompt'(context) {
    const now = new Date(new Date().getFullYear() + 1, 3, 2, 12);
    await context.page.clock.setSystemTime(now);
    await context.backend.http.put('/dev/clock', { now: now.toISOString() });
    try {
      await openKilometres(context, TYPICAL);
      await context.waitForText('Add your 31 March reading');
    } finally {
      await context.backend.http.put('/dev/clock', { now: null });
    }
  },
};
