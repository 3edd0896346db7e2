import { createMutex } from '../stores/mutex';
import { deleteQueries, restoreQueries, writeQueries } from './queryCacheStorage';
import { queryClient } from './queryClient';

const SAVE_DELAY_MS = 1000;
const DATA_EVENT_TYPES = ['added', 'removed', 'updated'];

const runExclusively = createMutex();
let openDriverId = null;
let saveTimerId = null;

function cancelScheduledSave() {
  clearTimeout(saveTimerId);
  saveTimerId = null;
}

queryClient.getQueryCache().subscribe(({ type }) => {
  if (!openDriverId || !DATA_EVENT_TYPES.includes(type)) return;
  saveTimerId ??= setTimeout(saveQueryCache, SAVE_DELAY_MS);
});

/** Loads the saved cache of `driverId` into the query client, and saves every later change. */
export async function openQueryCache(driverId) {
  openDriverId = null;
  // A request that outlived the previous session may have written to the client since it closed.
  queryClient.removeQueries();
  await runExclusively(() => restoreQueries(driverId));
  openDriverId = driverId;
}

/** Saves the open cache, if there is one, without waiting for SAVE_DELAY_MS. */
export function saveQueryCache() {
  cancelScheduledSave();
  return runExclusively(() => openDriverId && writeQueries(openDriverId));
}

/** Empties the query client and leaves the saved cache as it is. */
export function closeQueryCache() {
  openDriverId = null;
  cancelScheduledSave();
  queryClient.clear();
}

/** Deletes the saved cache of `driverId`, which must be closed, after any save in progress. */
export function deleteQueryCache(driverId) {
  return runExclusively(() => deleteQueries(driverId));
}
