import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A pressable filter, choice or shortcut. Pass `isSelected` when it is one of a set of choices. */
export default function Pill({ label, icon, isSelected, style, ...touchableProps }) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.touchTarget, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onPrimary' : 'primary'} />}
        <Text
          variant={isSelected ? 'labelStrong' : 'label'}
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
