import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FieldError from '../../components/FieldError';
import LockOptions from '../../components/LockOptions';
import { changeLock, useLockCapabilities } from '../../services/lock.service';
import { usePrefsQuery } from '../../services/prefs.service';
import { saveLockSetting } from '../../stores/lock.store';
import AuthLayout from './AuthLayout';

/** Returns false when the driver did not pass the system prompt. */
async function saveInitialSetting(isOn) {
  if (isOn) return changeLock(true);
  await saveLockSetting('off');
  return true;
}

export default function LockSetupScreen() {
  const capabilities = useLockCapabilities();
  const isOnElsewhere = usePrefsQuery().data?.lock_enabled;
  const [choice, setChoice] = useState(null);
  const setup = useMutation({ mutationFn: saveInitialSetting });
  const isOn = Boolean(capabilities?.hasPasscode && (choice ?? isOnElsewhere));

  return (
    <AuthLayout
      title="Lock the app?"
      message="Novalane will ask you to unlock it when it opens, and after 5 minutes away. You can change this in Settings."
    >
      <LockOptions capabilities={capabilities} isOn={isOn} onChange={setChoice} />
      {setup.data === false && isOn && (
        <FieldError message="We couldn't confirm it's you. Try again, or turn the lock off." />
      )}
      <ErrorBanner error={setup.error} />
      <Button label="Continue" isLoading={setup.isPending} onPress={() => setup.mutate(isOn)} />
    </AuthLayout>
  );
}
