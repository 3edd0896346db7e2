import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../styles/theme';
import Touchable from './Touchable';

/** A grey card, or a navy one with `isAccent`. With `onPress` the whole card is a button. */
export default function Card({ isAccent = false, onPress, style, ...viewProps }) {
  const cardStyle = [styles.card, isAccent && styles.accent, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accent: {
    borderRadius: radii.accentCard,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surfaceAccent,
  },
});
