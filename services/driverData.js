import { getAdapters } from '../adapters/registry';
import { restoreBalanceVisibility } from '../stores/balanceVisibility.store';
import { deleteSelectedLease, restoreSelectedLease } from '../stores/lease.store';
import { deleteQueue } from '../stores/queue.store';
import { deleteClaimDraft } from './claimDraft';
import { closeQueryCache, deleteQueryCache, openQueryCache } from './queryCache';
import { startQueueSync, stopQueueSync } from './queueSync';

// Everything that the phone keeps for one driver is opened, closed and deleted here.

/** Loads what is saved for `driverId`. It finishes before the session's token is in the store. */
export async function openDriverData(driverId) {
  await Promise.all([
    openQueryCache(driverId),
    restoreSelectedLease(driverId),
    restoreBalanceVisibility(),
    startQueueSync(driverId),
  ]);
}

/** Stops background work and empties memory. What is saved stays. */
export function closeDriverData() {
  stopQueueSync();
  closeQueryCache();
}

/** Deletes the copies of what the server holds. Runs after closeDriverData when a session ends. */
export async function deleteDownloadedData(driverId) {
  await Promise.all([
    deleteQueryCache(driverId),
    deleteSelectedLease(driverId),
    getAdapters().documentFiles.deleteAll(driverId),
  ]);
}

/** Deletes what has not reached the server. Runs only when the driver chooses to sign out. */
export async function deleteUnsentData(driverId) {
  await Promise.all([deleteQueue(driverId), deleteClaimDraft(driverId)]);
  const { camera, photoFiles } = getAdapters();
  await Promise.all([photoFiles.deleteAll(driverId), camera.deleteCachedPhotos()]);
}
