import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';
import Pill from './Pill';

/**
 * A single choice among `options` ({value, label, icon?}); the icon shows on the selected one.
 * The pills wrap, or with `isScrollable` scroll sideways to the edges of the screen.
 */
export default function PillGroup({ label, options, value, onChange, isScrollable = false }) {
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !isScrollable && styles.wrap]}>
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          icon={option.value === value ? option.icon : undefined}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollerContent: { paddingHorizontal: spacing.screen },
});
