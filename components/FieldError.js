import { StyleSheet } from 'react-native';

import { spacing } from '../styles/theme';
import Icon from './Icon';
import LiveRegion from './LiveRegion';
import Text from './Text';

/** The message beneath an invalid field, or nothing when `message` is empty. */
export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <LiveRegion role="alert" announcement={message} style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs, marginTop: 6 },
  message: { flex: 1 },
});
