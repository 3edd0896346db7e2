import { createReadings } from '../../backend/claims.js';
import { getRelativeDate } from '../../backend/rows.js';

const TOAST_DURATION_MS = 4500;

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

async function openKilometres(stage, { readings = [], appOptions, ...driverOptions } = {}) {
  const driver = await stage.backend.createDriver(driverOptions);
  await createReadings(driver, readings);
  await stage.openApp({ driver, ...appOptions });
  await stage.waitForText('Available balance');
  await stage.openTab('Kilometres');
  return driver;
}

async function enterReading({ typeText, pressButton }, kilometres) {
  await typeText('Odometer (km)', kilometres);
  await pressButton('Save reading');
}

async function queueReadingOffline(stage) {
  const driver = await openKilometres(stage, TYPICAL);
  await stage.waitForText('Driven so far');
  await stage.setOnline(false);
  await enterReading(stage, '20150');
  await stage.page.waitForTimeout(TOAST_DURATION_MS);
  return driver;
}

export const scenes = {
  typical: (stage) => openKilometres(stage, TYPICAL),

  'no-reading': (stage) => openKilometres(stage),

  'one-reading': (stage) => openKilometres(stage, { readings: createRows([[-2, 20000]]) }),

  'delivery-only': (stage) => openKilometres(stage, { lease: TYPICAL.lease }),

  'later-baseline': (stage) => openKilometres(stage, { readings: TYPICAL.readings.slice(2) }),

  longest: (stage) =>
    openKilometres(stage, {
      lease: { start_odometer_km: 104500, annual_km_allowance: 120000, term_months: 60 },
      readings: createRows([[-2, 488888]]),
    }),

  closed: (stage) =>
    openKilometres(stage, { lease: { ...TYPICAL.lease, closed_on: getRelativeDate(-3) } }),

  loading: (stage) => openKilometres(stage, { appOptions: { stalledPaths: /^\/readings/ } }),

  async error(stage) {
    await openKilometres(stage, { appOptions: { failedPaths: /^\/readings/ } });
    await stage.waitForText("We couldn't load this");
  },

  'not-offered': (stage) => openKilometres(stage, { features: ['claims'] }),

  async invalid(stage) {
    await openKilometres(stage, TYPICAL);
    await enterReading(stage, '19500');
  },

  async 'pace-confirmation'(stage) {
    await openKilometres(stage, TYPICAL);
    await enterReading(stage, '25000');
  },

  async queued(stage) {
    await queueReadingOffline(stage);
    await stage.page.getByText('Queued').scrollIntoViewIfNeeded();
  },

  async 'needs-attention'(stage) {
    const driver = await queueReadingOffline(stage);
    await createReadings(driver, createRows([[-1, 20400]]));
    await stage.setOnline(true);
    await stage.page.getByRole('button', { name: 'Discard' }).scrollIntoViewIfNeeded();
  },

  async edit(stage) {
    await openKilometres(stage, TYPICAL);
    await stage.pressButton('Edit reading');
  },

  async delete(stage) {
    await openKilometres(stage, TYPICAL);
    await stage.pressButton('Delete reading');
  },

  async 'fbt-prompt'(stage) {
    const now = new Date(new Date().getFullYear() + 1, 3, 2, 12);
    await stage.page.clock.setSystemTime(now);
    await stage.backend.http.put('/dev/clock', { now: now.toISOString() });
    try {
      await openKilometres(stage, TYPICAL);
      await stage.waitForText('Add your 31 March reading');
    } finally {
      await stage.backend.http.put('/dev/clock', { now: null });
    }
  },
};
