import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Dialog from '../../components/Dialog';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import QueueChip from '../../components/QueueChip';
import QueueRefusal from '../../components/QueueRefusal';
import { showSuccessToast } from '../../components/Toasts';
import { getErrorMessage } from '../../services/errorMessages';
import { useDeleteReadingMutation } from '../../services/readings.service';
import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/dates';
import { formatKilometres } from '../../utils/numbers';

function ReadingActions({ reading, onEdit }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteReadingMutation(reading.id);

  function askToDelete() {
    deletion.reset();
    setIsConfirming(true);
  }

  function confirmDeletion() {
    setIsConfirming(false);
    showSuccessToast('Reading deleted');
  }

  // The row unmounts with the deletion, and the callbacks of `mutate` would go with it. The dialog
  // shows a failure.
  function deleteReading() {
    deletion.mutateAsync().then(confirmDeletion, () => {});
  }

  const iconProps = { size: 22, color: 'textSecondary' };
  return (
    <View style={styles.actions}>
      <IconButton {...iconProps} icon="create-outline" label="Edit reading" onPress={onEdit} />
      <IconButton
        {...iconProps}
        icon="trash-outline"
        label="Delete reading"
        onPress={askToDelete}
      />
      <Dialog
        isDestructive
        isVisible={isConfirming}
        icon="trash-outline"
        title="Delete this reading?"
        message={`${formatKilometres(reading.reading_km)} on ${formatDate(reading.date)} will be removed.`}
        confirmLabel="Yes, delete"
        isLoading={deletion.isPending}
        onConfirm={deleteReading}
        onDismiss={() => setIsConfirming(false)}
      >
        <ErrorBanner error={deletion.error} />
      </Dialog>
    </View>
  );
}

/** A row for a reading that the server holds, or with `reading.queueItem` for one not sent yet. */
export default function ReadingRow({ reading }) {
  const navigation = useNavigation();
  const { queueItem, ...values } = reading;
  const date = formatDate(reading.date);

  function editReading() {
    const hint = queueItem
      ? getErrorMessage({ code: queueItem.refusalCode })
      : `You entered ${formatKilometres(reading.reading_km)} on ${date}.`;
    navigation.navigate('Reading', {
      title: 'Edit reading',
      hint,
      reading: values,
      isSent: !queueItem,
    });
  }

  return (
    <>
      <ListRow
        accessible={!reading.is_editable}
        title={formatKilometres(reading.reading_km)}
        subtitle={reading.is_start ? `${date} · at delivery` : date}
        trailing={
          queueItem ? (
            <QueueChip item={queueItem} />
          ) : (
            reading.is_editable && <ReadingActions reading={values} onEdit={editReading} />
          )
        }
      />
      {queueItem?.refusalCode && (
        <QueueRefusal item={queueItem} noun="reading" onEdit={editReading} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.md, marginVertical: -2 },
});
