import { Modal } from 'react-native';

import { useLockStore } from '../stores/lock.store';
import { useNetworkStore } from '../stores/network.store';

/**
 * A full-screen modal. A native modal is drawn above the Unlock screen and above the blur in the iOS
 * app switcher, so it hides for both.
 */
export default function Overlay({ isVisible, onDismiss, children }) {
  const { setting, isLocked } = useLockStore();
  const isActive = useNetworkStore((state) => state.isActive);
  if (!isVisible || isLocked || (setting === 'on' && !isActive)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
