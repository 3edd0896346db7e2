import { StyleSheet, View } from 'react-native';

import useIsNarrow, { STACKED_WIDTH } from '../hooks/useIsNarrow';
import Text from './Text';

/** A caption above a value, with an optional note below. A screen reader reads them together. */
export default function Figure({ label, value, note, variant = 'figure', color, align, style }) {
  // Large text wraps a figure onto a line of its own, and would break a six-figure headline.
  const isStacked = useIsNarrow(STACKED_WIDTH);
  const textAlign = isStacked ? 'left' : align;
  const valueVariant = isStacked && variant === 'headline' ? 'title' : variant;
  return (
    <View accessible style={[styles.figure, style]}>
      <Text variant="caption" color="textSecondary" align={textAlign}>
        {label}
      </Text>
      <Text variant={valueVariant} color={color} align={textAlign}>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary" align={textAlign}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
