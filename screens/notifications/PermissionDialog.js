import { useEffect, useState } from 'react';

import { getAdapters } from '../../adapters/registry';
import Dialog from '../../components/Dialog';
import { PUSH_PROMPT_DISMISSED_KEY } from '../../constants/storageKeys';
import { useRegisterDeviceMutation } from '../../services/push.service';

/** Explains notifications once on each phone, before the system's own prompt. */
export default function PermissionDialog() {
  const { storage } = getAdapters();
  const registerDevice = useRegisterDeviceMutation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    storage.getItem(PUSH_PROMPT_DISMISSED_KEY).then((value) => setIsVisible(value === null));
  }, [storage]);

  function dismissDialog() {
    setIsVisible(false);
    storage.setItem(PUSH_PROMPT_DISMISSED_KEY, 'true');
  }

  function requestPermission() {
    dismissDialog();
    registerDevice.mutate();
  }

  return (
    <Dialog
      isVisible={isVisible}
      icon="notifications-outline"
      title="Stay ahead of your lease"
      message="Hear when a claim is paid, a budget is heading over, or your rego or service is due."
      confirmLabel="Turn on notifications"
      onConfirm={requestPermission}
      dismissLabel="Not now"
      onDismiss={dismissDialog}
    />
  );
}
