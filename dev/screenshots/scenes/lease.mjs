import { getRelativeDate } from '../../backend/rows.js';
import { EXTREME_DRIVER, openAsNewDriver, SEEDED_EMAIL } from '../drivers.mjs';

function createScene(driverOptions, expectedText, appOptions) {
  return async function runScene(context) {
    await openAsNewDriver(context, driverOptions, appOptions);
    await context.pressButton(/^Residual/);
    await context.waitForText(expectedText);
  };
}

export const scenes = {
  async seeded({ openApp, pressButton, waitForText }) {
    await openApp({ email: SEEDED_EMAIL });
    await pressButton(/^Residual/);
    await waitForText('Your usual choices');
  },

  extreme: createScene(EXTREME_DRIVER, 'Excludes GST'),
  ended: createScene({ lease: { start_date: getRelativeDate(-37, 'month') } }, 'Term ended'),
  loading: createScene({}, 'End of lease', { stalledPaths: /end-of-term/ }),
  error: createScene({}, "We couldn't load this", { failedPaths: /end-of-term/ }),
};
