import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back the Back button, the swipe and Android back while `hasUnsavedChanges`. Pass the result
 * to DiscardChangesDialog, and call its `allowExit` before navigating away after a save.
 */
export default function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    allowExit() {
      isExitAllowed.current = true;
    },
    keepEditing() {
      setBlockedAction(null);
    },
    discardChanges() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
