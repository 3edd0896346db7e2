import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

/** A small, non-interactive status label. `tone` is a key of `tones`. */
export default function Chip({ label, icon, tone = 'neutral', style }) {
  const { color, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="chip" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
