import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Room for the label above the input, and for an error message and a button beneath it.
const TOP_MARGIN = 40;
const BOTTOM_MARGIN = 130;

/** Returns the props that make a scroll view or list keep the focused input above the keyboard. */
export default function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    const scrollView = scrollRef.current?.getScrollResponder();
    if (!input || !scrollView) return;

    input.measureLayout(scrollView.getInnerViewRef(), (_x, y, _width, height) => {
      const minOffset = Math.min(
        y + height + BOTTOM_MARGIN - viewport.current.height,
        y - TOP_MARGIN,
      );
      if (minOffset > viewport.current.offset) scrollView.scrollTo({ y: minOffset });
    });
  }, []);

  // iOS shrinks the viewport before this event and Android after it, so both are watched.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    ref: scrollRef,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 50,
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      revealFocusedInput();
    },
  };
}
