import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getAdapters } from '../../adapters/registry';
import Banner from '../../components/Banner';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { showSuccessToast } from '../../components/Toasts';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import { useLeaseQuery } from '../../services/lease.service';
import { useEnqueueMutation, useQueuedReadings } from '../../services/queue.service';
import { useReadingsQuery, useUpdateReadingMutation } from '../../services/readings.service';
import { useIsOnline } from '../../stores/network.store';
import { formatInteger } from '../../utils/numbers';
import ReadingForm from './ReadingForm';
import { mergeReadings } from './readingRules';

/**
 * One reading on a screen of its own. `route.params` has the `title`, an optional `hint` and the
 * `reading`: just a date for a new one. With `isSent` the server's copy is edited; otherwise the
 * reading goes through the queue.
 */
export default function ReadingScreen({ navigation, route }) {
  const { title, hint, reading, isSent = false } = route.params;
  const [readingId] = useState(() => reading.id ?? getAdapters().system.createUuid());
  const leaseQuery = useLeaseQuery();
  const readings = mergeReadings(
    useReadingsQuery().data?.items ?? [],
    useQueuedReadings(),
    readingId,
  );
  const isOnline = useIsOnline();
  const update = useUpdateReadingMutation(readingId);
  const enqueue = useEnqueueMutation();

  const kilometres = reading.id ? formatInteger(reading.reading_km) : '';
  const form = useForm({ defaultValues: { kilometres, date: reading.date } });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  function closeScreen() {
    showSuccessToast('Reading saved');
    guard.allowExit();
    navigation.goBack();
  }

  function saveReading(body) {
    if (isSent) {
      update.mutate(body, { onSuccess: closeScreen });
    } else {
      const item = { id: readingId, kind: 'reading', leaseId: leaseQuery.data.id, body };
      enqueue.mutate({ item }, { onSuccess: closeScreen });
    }
  }

  return (
    <Screen title={title}>
      {Boolean(hint) && <Text color="textSecondary">{hint}</Text>}
      {isSent && !isOnline && (
        <Banner icon="cloud-offline-outline" message="Changing a reading needs a connection." />
      )}
      <QueryState query={leaseQuery} hasFreshnessBanner={false}>
        {(lease) => (
          <ReadingForm
            form={form}
            lease={lease}
            readings={readings}
            mutation={isSent ? update : enqueue}
            onSave={saveReading}
          />
        )}
      </QueryState>
      <DiscardChangesDialog guard={guard} />
    </Screen>
  );
}
