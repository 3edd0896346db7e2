import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { getAdapters } from '../../adapters/registry';
import { uploadPhoto } from '../../services/claims.service';

const OCR_TIMEOUT_MS = 10_000;

/**
 * Uploads each new photo of `form` and fills the fields with what the server reads, leaving alone
 * any that the driver has set. Returns null without a new photo, else {isReading, upload, error}.
 * A photo whose file name is `knownFileName` came with the form, and is not read.
 */
export default function useReceiptReader(form, { leaseId, knownFileName }) {
  const photo = useWatch({ control: form.control, name: 'photo' });
  const newFileName = photo?.fileName === knownFileName ? undefined : photo?.fileName;
  const [outcome, setOutcome] = useState(null);
  const suggestedValues = useRef({});

  function suggestValue(name, value) {
    const currentValue = form.getValues(name);
    const isSetByDriver = currentValue !== '' && currentValue !== suggestedValues.current[name];
    if (isSetByDriver) return;
    suggestedValues.current[name] = value;
    form.setValue(name, value ?? '', { shouldValidate: Boolean(value) });
  }

  /** Without an `upload`, clears what an earlier photo filled in. */
  function suggestValues(upload) {
    suggestValue('amount', upload?.ocr_amount);
    suggestValue('receiptDate', upload?.ocr_date);
    suggestValue('categoryId', upload?.suggested_category_id);
  }

  const readPhoto = useEffectEvent(async (signal) => {
    suggestValues(null);
    try {
      const upload = await uploadPhoto(photo.uri, { leaseId, shouldReadReceipt: true, signal });
      if (signal.aborted) return;
      form.setValue('photo', { ...photo, imageKey: upload.image_key }, { shouldDirty: true });
      suggestValues(upload);
      setOutcome({ fileName: photo.fileName, upload });
    } catch (error) {
      if (!signal.aborted) setOutcome({ fileName: photo.fileName, error });
    }
  });

  useEffect(() => {
    if (!newFileName) return undefined;
    const controller = new AbortController();
    const cancelTimer = getAdapters().clock.startTimer(() => {
      controller.abort();
      setOutcome({ fileName: newFileName });
    }, OCR_TIMEOUT_MS);
    readPhoto(controller.signal).finally(cancelTimer);

    return () => {
      cancelTimer();
      controller.abort();
    };
  }, [newFileName]);

  if (!newFileName) return null;
  return outcome?.fileName === newFileName ? { isReading: false, ...outcome } : { isReading: true };
}
