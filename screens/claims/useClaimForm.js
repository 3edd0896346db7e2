import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getAdapters } from '../../adapters/registry';
import { showSuccessToast } from '../../components/Toasts';
import useUnsavedChangesGuard from '../../hooks/useUnsavedChangesGuard';
import { useEnqueueMutation } from '../../services/queue.service';
import { useIsOnline } from '../../stores/network.store';
import { createPhoto } from './claimForms';

/**
 * What the receipt and home charging forms share: the values, which the route's `draft` (a
 * ClaimDraft) overrides, the question before leaving, and saving to the queue.
 */
export default function useClaimForm({
  kind,
  leaseId,
  defaultValues,
  validationMode = 'onSubmit',
}) {
  const navigation = useNavigation();
  const route = useRoute();
  const draft = route.params?.draft;
  const isOnline = useIsOnline();
  const enqueue = useEnqueueMutation();

  // One ID for the life of the form, so that two taps on Submit make one claim.
  const [claimId] = useState(() => draft?.id ?? getAdapters().system.createUuid());
  const [initialValues] = useState(() => ({
    photo: null,
    ...defaultValues,
    ...draft?.values,
    ...(draft?.newPhotoUri && { photo: createPhoto(draft.newPhotoUri) }),
  }));
  const form = useForm({ defaultValues: initialValues, mode: validationMode });
  const guard = useUnsavedChangesGuard(form.formState.isDirty || Boolean(draft?.newPhotoUri));

  function closeForm() {
    showSuccessToast(isOnline ? 'Claim saved' : "Claim saved. It sends when you're back online.");
    guard.allowExit();
    navigation.popTo('Tabs', { screen: 'Claims', params: { state: null } });
  }

  return {
    form,
    claimId,
    guard,
    isSaving: enqueue.isPending,
    saveError: enqueue.error,
    getDraft: () => ({ routeName: route.name, draft: { id: claimId, values: form.getValues() } }),

    /** `body` and `preview` are those of a QueueItem. */
    saveClaim({ body, preview }) {
      const { uri: photoUri, ...photo } = form.getValues('photo');
      const item = { id: claimId, kind, leaseId, body, preview, photo };
      enqueue.mutate({ item, photoUri }, { onSuccess: closeForm });
    },
  };
}
