import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { system } from './system';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

function listCalledFunctions() {
  return Object.entries(ScreenCapture)
    .filter(([, member]) => member.mock?.calls.length > 0)
    .map(([name]) => name);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setHiddenInAppSwitcher(%s) uses the call that its platform has', (isHidden, functionNames) => {
  system.setHiddenInAppSwitcher(isHidden);

  expect(listCalledFunctions()).toEqual([Platform.select(functionNames)]);
});
