import { useWindowDimensions } from 'react-native';

/** Returns whether the window is narrower than `minWidth` once the text size is allowed for. */
export default function useIsNarrow(minWidth) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
