import { Modal } from 'react-native';

import { useLockStore } from '../stores/lock.store';

/** A full-screen modal. A native modal would cover the Unlock screen, so it hides while locked. */
export default function Overlay({ isVisible, onDismiss, children }) {
  const isLocked = useLockStore((state) => state.isLocked);
  if (!isVisible || isLocked) return null;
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
