import { useEffect, useEffectEvent, useRef } from 'react';

import { getAdapters } from '../../adapters/registry';
import { usePushPermission, useRegisterDeviceMutation } from '../../services/push.service';
import { invalidateTopics } from '../../services/queryClient';
import { useLockStore } from '../../stores/lock.store';
import { useNetworkStore } from '../../stores/network.store';
import PermissionDialog from './PermissionDialog';
import useOpenNotification from './useOpenNotification';

/** Sends the push token on each return to the app, which covers a failed send and a new token. */
function useDeviceRegistration(permission) {
  const canRegister = useNetworkStore((state) => state.isOnline && state.isForeground);
  const { mutate: registerDevice } = useRegisterDeviceMutation();

  useEffect(() => {
    if (permission === 'granted' && canRegister) registerDevice();
  }, [permission, canRegister, registerDevice]);
}

/** Opens the screen of a tapped notification. While the app is locked, the tap waits for the unlock. */
function useTapRouting(navigation) {
  const openNotification = useOpenNotification(navigation);
  const isLocked = useLockStore((state) => state.isLocked);
  const pendingTap = useRef(null);

  const openPendingTap = useEffectEvent(() => {
    if (!pendingTap.current || useLockStore.getState().isLocked) return;
    const { notification_id: id, ...target } = pendingTap.current;
    pendingTap.current = null;
    openNotification({ id, ...target });
  });

  useEffect(
    () =>
      getAdapters().pushGateway.onMessage(({ data, isTapped }) => {
        invalidateTopics('notifications');
        if (!isTapped) return;
        pendingTap.current = data;
        openPendingTap();
      }),
    [],
  );

  useEffect(() => {
    if (!isLocked) openPendingTap();
  }, [isLocked]);
}

/** Connects PushGateway to the signed-in app, once `navigation` is ready. */
export default function PushHandler({ navigation }) {
  const permission = usePushPermission();
  useDeviceRegistration(permission);
  useTapRouting(navigation);
  return permission === 'undetermined' ? <PermissionDialog /> : null;
}
