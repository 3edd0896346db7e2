import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import Button from '../../components/Button';
import { useLockCapabilities } from '../../services/lock.service';
import { signOutFromLock } from '../../services/session.service';
import { unlockApp } from '../../stores/lock.store';
import AuthLayout from './AuthLayout';

/** Android back would otherwise pop the screens that are hidden behind the lock. */
function exitApp() {
  BackHandler.exitApp();
  return true;
}

export default function UnlockScreen() {
  const capabilities = useLockCapabilities();
  const { mutate: requestUnlock, isPending } = useMutation({ mutationFn: unlockApp });

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, [requestUnlock]);

  if (capabilities?.hasPasscode === false) {
    return (
      <AuthLayout
        title="Novalane is locked"
        message="This phone no longer has a face, fingerprint or passcode set up. Sign in again to get back in."
      >
        <Button label="Sign in again" onPress={signOutFromLock} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Novalane is locked" message="Unlock it to see your lease.">
      <Button
        label="Unlock"
        icon="lock-open-outline"
        isLoading={isPending}
        onPress={() => requestUnlock()}
      />
      <Button variant="link" label="Sign in again instead" onPress={signOutFromLock} />
    </AuthLayout>
  );
}
