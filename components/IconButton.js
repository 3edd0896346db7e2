import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon in a full-size touch target. `label` is what a screen reader announces. */
export default function IconButton({
  icon,
  label,
  size = 24,
  color = 'text',
  hasBadge = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
});
