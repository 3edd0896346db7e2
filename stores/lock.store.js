import { create } from 'zustand';

import { getAdapters } from '../adapters/registry';
import { getLockSettingKey } from '../constants/storageKeys';
import { getDriverId } from './session.store';

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

/** `setting` is 'on', 'off', or null until the driver has been through Lock setup on this phone. */
export const useLockStore = create(() => ({ setting: null, isLocked: false }));

/** Loads the setting of `driverId`. A driver who has just signed in is not asked to unlock. */
export async function restoreLock(driverId, { isNewSignIn }) {
  const setting = await getAdapters().secureStore.getItem(getLockSettingKey(driverId));
  useLockStore.setState({ setting, isLocked: setting === 'on' && !isNewSignIn });
}

export function resetLock() {
  useLockStore.setState({ setting: null, isLocked: false });
}

export function deleteLockSetting(driverId) {
  return getAdapters().secureStore.removeItem(getLockSettingKey(driverId));
}

export async function saveLockSetting(setting) {
  await getAdapters().secureStore.setItem(getLockSettingKey(getDriverId()), setting);
  useLockStore.setState({ setting });
}

/** Shows the system prompt, unlocks on success, and returns the outcome of the prompt. */
export async function unlockApp() {
  const outcome = await getAdapters().localAuth.authenticate('Unlock Novalane');
  if (outcome === 'success') useLockStore.setState({ isLocked: false });
  return outcome;
}

function readClocks() {
  const { clock } = getAdapters();
  return { wallTime: clock.now(), monotonicTime: clock.getMonotonicTime() };
}

function shouldLockOnReturn(backgroundClocks) {
  const currentClocks = readClocks();
  const wallElapsedMs = currentClocks.wallTime - backgroundClocks.wallTime;
  const monotonicElapsedMs = currentClocks.monotonicTime - backgroundClocks.monotonicTime;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
}

/** Locks the app when it returns from 5 minutes in the background. Returns the stop function. */
export function startLockTimer() {
  let backgroundClocks = null;
  // 'inactive' is ignored: iOS reports it for Face ID and the control centre.
  return getAdapters().appState.subscribe((status) => {
    if (status === 'background') backgroundClocks ??= readClocks();
    if (status !== 'active' || !backgroundClocks) return;

    if (useLockStore.getState().setting === 'on' && shouldLockOnReturn(backgroundClocks)) {
      useLockStore.setState({ isLocked: true });
    }
    backgroundClocks = null;
  });
}
