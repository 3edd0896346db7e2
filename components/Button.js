import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const OUTLINED = { backgroundColor: colors.surface, borderColor: colors.borderStrong };

const VARIANTS = {
  primary: { labelColor: 'onPrimary', container: { backgroundColor: colors.primary } },
  secondary: { labelColor: 'text', container: OUTLINED },
  destructive: { labelColor: 'error', container: OUTLINED },
  light: { labelColor: 'onPrimary', container: { backgroundColor: colors.text } },
  link: { labelColor: 'primary', container: null },
};

/** `variant` is a key of VARIANTS. A loading button ignores presses. */
export default function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  // Dimmed amber looks brown, so a disabled primary button is drawn as a secondary one.
  const { labelColor, container } =
    VARIANTS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, container, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={labelColor} />}
      <Text
        variant={isCompact ? 'labelStrong' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, gap: 6 },
  label: { flexShrink: 1 },
});
