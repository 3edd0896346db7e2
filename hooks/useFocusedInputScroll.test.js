import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import useFocusedInputScroll from './useFocusedInputScroll';

/** Shrinks the viewport to `viewportHeight` around an input at `inputY`, and returns the scrolls. */
function openKeyboard({ inputY, viewportHeight }) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputY, 300, 20),
  });
  const scrollView = { getInnerViewRef() {}, scrollTo: jest.fn() };
  const scrollProps = renderHook(useFocusedInputScroll).result.current;
  scrollProps.ref.current = { getScrollResponder: () => scrollView };

  scrollProps.onLayout({ nativeEvent: { layout: { height: viewportHeight } } });
  return scrollView.scrollTo.mock.calls.flat();
}

afterEach(() => jest.restoreAllMocks());

test('a covered input scrolls into view with room for a button beneath it', () => {
  expect(openKeyboard({ inputY: 500, viewportHeight: 350 })).toEqual([{ y: 300 }]);
});

test('an input that is already in view stays where it is', () => {
  expect(openKeyboard({ inputY: 60, viewportHeight: 350 })).toEqual([]);
});

test('a very short viewport keeps the label of the input in view', () => {
  expect(openKeyboard({ inputY: 500, viewportHeight: 120 })).toEqual([{ y: 460 }]);
});
