import { useState } from 'react';

import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import LockOptions from '../../components/LockOptions';
import { changeLock, useLockCapabilities } from '../../services/lock.service';
import { usePrefsQuery } from '../../services/prefs.service';
import { saveLockSetting } from '../../stores/lock.store';
import AuthLayout from './AuthLayout';

export default function LockSetupScreen() {
  const capabilities = useLockCapabilities();
  const isOnElsewhere = usePrefsQuery().data?.lock_enabled;
  const [choice, setChoice] = useState(null);
  const [wasRefused, setWasRefused] = useState(false);
  const isOn = Boolean(capabilities?.hasPasscode && (choice ?? isOnElsewhere));

  async function finishSetup() {
    if (isOn) setWasRefused(!(await changeLock(true)));
    else await saveLockSetting('off');
  }

  return (
    <AuthLayout
      title="Lock the app?"
      message="Novalane will ask you to unlock it when it opens, and after 5 minutes away. You can change this in Settings."
    >
      <LockOptions capabilities={capabilities} isOn={isOn} onChange={setChoice} />
      {wasRefused && isOn && (
        <FieldError message="We couldn't confirm it's you. Try again, or turn the lock off." />
      )}
      <Button label="Continue" onPress={finishSetup} />
    </AuthLayout>
  );
}
