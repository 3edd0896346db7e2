import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getAdapters } from '../../adapters/registry';
import { showSuccessToast } from '../../components/Toasts';
import { useEnqueueMutation } from '../../services/queue.service';
import { getToday } from '../../utils/dates';
import ReadingForm from './ReadingForm';

/** The form on the Kilometres tab. It saves to the queue, then empties for the next reading. */
export default function NewReadingForm({ lease, readings }) {
  const { createUuid } = getAdapters().system;
  const today = getToday();
  const form = useForm({ defaultValues: { kilometres: '', date: today } });
  const enqueue = useEnqueueMutation();
  // One ID until the form empties, so that two taps on Save make one reading.
  const [readingId, setReadingId] = useState(createUuid);

  // A tab stays mounted for days, and its default date must move with them.
  useEffect(() => form.resetField('date', { defaultValue: today }), [form, today]);

  function resetForm() {
    showSuccessToast('Reading saved');
    form.reset({ kilometres: '', date: getToday() });
    setReadingId(createUuid());
  }

  function saveReading(body) {
    const item = { id: readingId, kind: 'reading', leaseId: lease.id, body };
    enqueue.mutate({ item }, { onSuccess: resetForm });
  }

  return (
    <ReadingForm
      form={form}
      lease={lease}
      readings={readings}
      mutation={enqueue}
      onSave={saveReading}
    />
  );
}
