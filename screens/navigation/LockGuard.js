import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import { usePrefsQuery, useSetPrefMutation } from '../../services/prefs.service';
import { useLockStore } from '../../stores/lock.store';
import { useIsOnline, useNetworkStore } from '../../stores/network.store';
import LockSetupScreen from '../auth/LockSetupScreen';
import UnlockScreen from '../auth/UnlockScreen';

/** Copies `setting` to the server's lock_enabled, which presets Lock setup on the next phone. */
function useLockSettingMirror(setting) {
  const isOnline = useIsOnline();
  const setPref = useSetPrefMutation();
  const prefs = usePrefsQuery().data;
  const canSave = isOnline && prefs !== undefined;

  const saveIfChanged = useEffectEvent((isOn) => {
    if (prefs.lock_enabled !== isOn) setPref.mutate({ name: 'lock_enabled', isOn });
  });

  useEffect(() => {
    if (setting && canSave) saveIfChanged(setting === 'on');
  }, [setting, canSave]);
}

function useAppSwitcherProtection(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const { system } = getAdapters();
    system.setHiddenInAppSwitcher(true);
    return () => {
      system.setHiddenInAppSwitcher(false);
    };
  }, [isEnabled]);
}

/**
 * Shows Lock setup once, then Unlock whenever the app is locked. `children` mount at the first
 * unlock and stay mounted, hidden, through later locks, so that a form keeps its values.
 */
export default function LockGuard({ children }) {
  const { setting, isLocked } = useLockStore();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  // Hiding on the way out means that no frame shows figures before the lock appears on return.
  const isForeground = useNetworkStore((state) => state.isForeground);
  const isHidden = isLocked || (setting === 'on' && !isForeground);

  useLockSettingMirror(setting);
  useAppSwitcherProtection(setting === 'on');

  if (setting === null) return <LockSetupScreen />;
  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <UnlockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
