import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import useIosAnnouncement from './useIosAnnouncement';

function collectAnnouncements(platform, [firstMessage, ...laterMessages]) {
  const platformStub = jest.replaceProperty(Platform, 'OS', platform);
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const { rerender } = renderHook(useIosAnnouncement, { initialProps: firstMessage });
  laterMessages.forEach((message) => rerender(message));
  platformStub.restore();
  return announce.mock.calls.map(([message]) => message);
}

test('on iOS each new message is announced once', () => {
  const messages = [null, 'Reading', 'Reading', 'Filled in'];

  expect(collectAnnouncements('ios', messages)).toEqual(['Reading', 'Filled in']);
});

test('on Android the live region speaks, so nothing is announced', () => {
  expect(collectAnnouncements('android', ['Reading'])).toEqual([]);
});
