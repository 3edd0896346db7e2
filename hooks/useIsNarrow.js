import { useWindowDimensions } from 'react-native';

/** Below this width, headline figures use a smaller size. */
export const COMPACT_WIDTH = 360;

/** Below this width, which only large text reaches, side-by-side content is stacked. */
export const STACKED_WIDTH = 300;

/** Below this width, which only very large text reaches, decoration gives its room to the words. */
export const MINIMAL_WIDTH = 260;

/** Returns whether the window is narrower than `minWidth` once the text size is allowed for. */
export default function useIsNarrow(minWidth) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
