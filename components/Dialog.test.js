import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import Dialog from './Dialog';

const INSETS = { top: 47, bottom: 48, left: 0, right: 0 };

function renderDialog(dialogProps) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Dialog isVisible title="Discard your changes?" {...dialogProps} />
    </SafeAreaInsetsContext>,
  );
}

afterEach(() => jest.restoreAllMocks());

test('it scrolls between the status bar and the navigation bar', () => {
  renderDialog();

  const backdrop = screen.UNSAFE_getByType(Modal).props.children;

  expect(backdrop.props.style).toContainEqual({ paddingTop: 47, paddingBottom: 48 });
});

test.each([
  [true, 1],
  [false, 0],
])('with isVisible %s, the keyboard is dismissed %d times', (isVisible, expectedCount) => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderDialog({ isVisible });

  expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['Android back', 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('%s dismisses it', (_name, eventName) => {
  const onDismiss = jest.fn();
  renderDialog({ onDismiss });

  fireEvent(screen.getByRole('heading'), eventName);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
