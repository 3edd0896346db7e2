import { StyleSheet, View } from 'react-native';

import useIosAnnouncement from '../hooks/useIosAnnouncement';
import { spacing } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

/** The message beneath an invalid field, or nothing when `message` is empty. */
export default function FieldError({ message }) {
  useIosAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs, marginTop: 6 },
  message: { flex: 1 },
});
