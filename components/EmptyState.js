import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

/** A centred icon, title and message that fill the free space, with an optional button. */
export default function EmptyState({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconDisc hasOutline icon={icon} tone={tone} size={88} />
      <Text role="heading" variant="figure" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 290 },
  action: { minWidth: 160, marginTop: spacing.lg },
});
