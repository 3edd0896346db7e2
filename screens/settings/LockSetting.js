import { useMutation } from '@tanstack/react-query';

import ErrorBanner from '../../components/ErrorBanner';
import LockOptions from '../../components/LockOptions';
import { changeLock, useLockCapabilities } from '../../services/lock.service';
import { useLockStore } from '../../stores/lock.store';

export default function LockSetting() {
  const capabilities = useLockCapabilities();
  const isOn = useLockStore((state) => state.setting === 'on');
  const lockChange = useMutation({ mutationFn: changeLock });

  function requestChange(shouldBeOn) {
    if (!lockChange.isPending) lockChange.mutate(shouldBeOn);
  }

  return (
    <>
      <LockOptions capabilities={capabilities} isOn={isOn} onChange={requestChange} />
      <ErrorBanner error={lockChange.error} />
    </>
  );
}
