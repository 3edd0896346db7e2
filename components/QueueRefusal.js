import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../services/errorMessages';
import { useDiscardItemMutation } from '../services/queue.service';
import { spacing } from '../styles/theme';
import Button from './Button';
import Dialog from './Dialog';
import ErrorBanner from './ErrorBanner';
import Text from './Text';

/** Why the server refused the queued `item`, with Edit and Discard. `noun` is "claim" or "reading". */
export default function QueueRefusal({ item, noun, onEdit }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const discardItem = useDiscardItemMutation(item);

  return (
    <View style={styles.refusal}>
      <Text variant="label" color="error">
        {getErrorMessage({ code: item.refusalCode })}
      </Text>
      <View style={styles.actions}>
        <Button isCompact variant="secondary" label="Edit" onPress={onEdit} style={styles.action} />
        <Button
          isCompact
          variant="destructive"
          label="Discard"
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      <Dialog
        isDestructive
        isVisible={isConfirming}
        icon="trash-outline"
        title={`Discard this ${noun}?`}
        message="Your provider doesn't have it, and it will be deleted from this phone."
        confirmLabel={`Discard ${noun}`}
        isLoading={discardItem.isPending}
        onConfirm={() => discardItem.mutate()}
        dismissLabel="Keep it"
        onDismiss={() => setIsConfirming(false)}
      >
        <ErrorBanner error={discardItem.error} />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { gap: spacing.md, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
