import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../styles/theme';
import FieldError from './FieldError';
import Icon from './Icon';
import Text from './Text';

/**
 * The box, label, icon and error message around the value of a field. With `hasErrorMessage` false
 * an error only colours the box, and the form shows the message.
 */
export default function FieldFrame({
  label,
  icon,
  errorMessage,
  hasErrorMessage = true,
  isFocused,
  style,
  children,
  ...pressableProps
}) {
  return (
    <View style={style}>
      <Pressable
        style={({ pressed }) => [
          styles.box,
          (isFocused || pressed) && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
        {...pressableProps}
      >
        <View style={styles.content}>
          <Text aria-hidden variant="caption" color="textSecondary">
            {label}
          </Text>
          {children}
        </View>
        {icon && <Icon name={icon} color="textSecondary" />}
      </Pressable>
      {hasErrorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  content: { flex: 1 },
});
