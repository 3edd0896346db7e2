import { getAdapters } from '../adapters/registry';
import { SESSION_KEY } from '../constants/storageKeys';
import { deleteLockSetting, resetLock, restoreLock } from '../stores/lock.store';
import { SIGNED_OUT_STATE, useSessionStore } from '../stores/session.store';
import {
  closeDriverData,
  deleteDownloadedData,
  deleteUnsentData,
  openDriverData,
} from './driverData';
import { revokePendingTokens, scheduleRevocation } from './revocation';

/** @typedef {import('./api-types').components['schemas']['Session']} Session */

/** @param {Session} session */
async function activateSession({ token, driver_id: driverId }, { isNewSignIn }) {
  await Promise.all([openDriverData(driverId), restoreLock(driverId, { isNewSignIn })]);
  useSessionStore.setState({ token, driverId, wasExpired: false });
}

/** Resumes the saved session, if there is one, without a request. */
export async function restoreSession() {
  const savedSession = await getAdapters().secureStore.getItem(SESSION_KEY);
  if (savedSession) await activateSession(JSON.parse(savedSession), { isNewSignIn: false });
}

/** @param {Session} session The reply to a sign-in. */
export async function beginSession(session) {
  const { secureStore, pushGateway } = getAdapters();
  // A notification that arrived or was tapped before this sign-in may name another driver's lease.
  await pushGateway.dismissAll();
  await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  await activateSession(session, { isNewSignIn: true });
}

/** Drops the session from memory and leaves it saved. */
export function unloadSession({ wasExpired = false } = {}) {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, wasExpired });
  closeDriverData();
  resetLock();
}

async function endSession(driverId, { wasExpired }) {
  const { secureStore, pushGateway } = getAdapters();
  unloadSession({ wasExpired });
  await Promise.all([
    deleteDownloadedData(driverId),
    secureStore.removeItem(SESSION_KEY),
    pushGateway.dismissAll(),
  ]);
}

/** Returns to sign-in after a 401. Unsent claims and readings wait for the same driver. */
export async function expireSession() {
  const { driverId } = useSessionStore.getState();
  if (driverId) await endSession(driverId, { wasExpired: true });
}

async function revokeSession({ token, driverId }) {
  await scheduleRevocation(token);
  await endSession(driverId, { wasExpired: false });
  revokePendingTokens();
}

/** Ends the session, offline too, and deletes everything that the phone holds for the driver. */
export async function signOut() {
  const session = useSessionStore.getState();
  await revokeSession(session);
  await deleteUnsentData(session.driverId);
}

/** The way past a lock that cannot be opened. Unsent claims and readings are kept. */
export async function signOutFromLock() {
  const session = useSessionStore.getState();
  await revokeSession(session);
  await deleteLockSetting(session.driverId);
}
