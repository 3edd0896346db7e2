import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { CLOCK_OFFSET_MS, shiftGlobalDate } from './shiftedDate';

shiftGlobalDate(CLOCK_OFFSET_MS);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The waits are for a real server on a machine that may be busy.
configure({ asyncUtilTimeout: 20_000 });

// Delivers query updates in the same turn, so that none is left to fire after its test has ended.
notifyManager.setScheduler(queueMicrotask);

// A real server replies at any moment, so its updates cannot all be wrapped in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act(')) logError(message, ...details);
};
