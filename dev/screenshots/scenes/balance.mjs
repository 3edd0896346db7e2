import {
  EMPTY_DRIVER,
  EXTREME_DRIVER,
  openAsNewDriver,
  SEEDED_EMAIL,
  TYPICAL_DRIVER,
} from '../drivers.mjs';

function createScene(driverOptions, expectedText, appOptions) {
  return async function runScene(context) {
    await openAsNewDriver(context, driverOptions, appOptions);
    await context.pressButton(/^Available balance/);
    await context.waitForText(expectedText);
  };
}

export const scenes = {
  async seeded({ openApp, pressButton, waitForText }) {
    await openApp({ email: SEEDED_EMAIL });
    await pressButton(/^Available balance/);
    await waitForText('Forecast');
  },

  async 'annual-bill'({ openApp, pressButton, waitForText }) {
    await openApp({ email: 'priya@example.com' });
    await pressButton(/^Available balance/);
    await waitForText('Forecast');
  },

  ahead: createScene(TYPICAL_DRIVER, 'on track to finish'),
  short: createScene(
    { balance: { available: '1000.00' }, budgets: [{ spent_ytd: '650.00' }], transactions: [{}] },
    'may run out',
  ),
  extreme: createScene(EXTREME_DRIVER, 'Forecast'),
  empty: createScene(EMPTY_DRIVER, 'No transactions yet'),
  loading: createScene({}, 'Transactions', { stalledPaths: /forecast|transactions/ }),
  error: createScene({}, "We couldn't load your forecast", {
    failedPaths: /forecast|transactions/,
  }),
};
