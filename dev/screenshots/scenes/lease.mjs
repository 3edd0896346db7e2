import { getRelativeDate } from '../../backend/rows.js';
import { EXTREME_DRIVER, openAsNewDriver, SEEDED_EMAIL } from '../figureDrivers.mjs';

function createScene(driverOptions, expectedText, appOptions) {
  return async function playScene(stage) {
    await openAsNewDriver(stage, driverOptions, appOptions);
    await stage.pressButton(/^Residual/);
    await stage.waitForText(expectedText);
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
