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

  const startUpload = useEffectEvent((signal) => {
    suggestValues(null);
    return uploadPhoto(photo.uri, { leaseId, shouldReadReceipt: true, signal });
  });

  const applyUpload = useEffectEvent((upload) => {
    form.setValue('photo', { ...photo, imageKey: upload.image_key }, { shouldDirty: true });
    suggestValues(upload);
  });

  useEffect(() => {
    if (!newFileName) return undefined;
    const controller = new AbortController();

    /** Only the first of the reply, the failure and the timeout counts. */
    function finishReading(result) {
      if (controller.signal.aborted) return;
      stopReading();
      if (result.upload) applyUpload(result.upload);
      setOutcome({ fileName: newFileName, ...result });
    }

    function stopReading() {
      cancelTimer();
      controller.abort();
    }

    const cancelTimer = getAdapters().clock.startTimer(() => finishReading({}), OCR_TIMEOUT_MS);
    startUpload(controller.signal).then(
      (upload) => finishReading({ upload }),
      (error) => finishReading({ error }),
    );
    return stopReading;
  }, [newFileName]);

  if (!newFileName) return null;
  return outcome?.fileName === newFileName ? { isReading: false, ...outcome } : { isReading: true };
}
