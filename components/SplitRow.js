import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';

/** Spreads its children across a line, and wraps those that do not fit, as at large text sizes. */
export default function SplitRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
