import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import Banner from './Banner';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

afterEach(() => jest.restoreAllMocks());

test('an announced banner keeps its text inside the native live region', () => {
  render(<Banner isAnnounced icon="mail-outline" message="Sent" />);

  const region = screen.UNSAFE_getByProps({ 'aria-live': 'polite' });

  expect(region.props.accessible).toBe(true);
  expect(region.findByProps({ children: 'Sent' })).toBeTruthy();
});

test.each([
  [true, ['Camera access is off. Allow it in Settings.']],
  [false, []],
])('with isAnnounced %s, VoiceOver speaks %j', (isAnnounced, expectedAnnouncements) => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(
    <Banner
      isAnnounced={isAnnounced}
      icon="camera-outline"
      title="Camera access is off"
      message="Allow it in Settings."
    />,
  );

  expect(announce.mock.calls.map(([message]) => message)).toEqual(expectedAnnouncements);
});
