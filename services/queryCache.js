import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';

import { getAdapters } from '../adapters/registry';
import { getQueryCacheKey } from '../constants/storageKeys';
import { queryClient } from './queryClient';

/** Raise this when a cached reply changes shape: a cache with another version is discarded. */
const CACHE_FORMAT_VERSION = '1';

// Android's AsyncStorage holds about 2 MB an entry.
const MAX_PERSISTED_QUERY_COUNT = 80;

let activeCache = null;

function keepFirstPage(data) {
  if (!data.pages) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Keeps the data and its age but not a failed refetch, and has the next launch refetch it. */
function createPersistedQuery(query) {
  const data = keepFirstPage(query.state.data);
  const outcome = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return { ...query, state: { ...query.state, ...outcome, data } };
}

function serializeCache(cache) {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(createPersistedQuery);
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

function shouldPersistQuery(query) {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

/** Loads the saved cache of `driverId` into the query client, and saves every later change. */
export async function openQueryCache(driverId) {
  // A request that outlived the previous session may have written to the client since it closed.
  queryClient.removeQueries();

  const persister = createAsyncStoragePersister({
    storage: getAdapters().storage,
    key: getQueryCacheKey(driverId),
    serialize: serializeCache,
    retry: removeOldestQuery,
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT_VERSION };

  // The library removes an unreadable cache before it rejects, and the app then starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});

  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  activeCache = { persister, unsubscribe };
}

/** Empties the query client and leaves the saved cache as it is. */
export function closeQueryCache() {
  activeCache?.unsubscribe();
  activeCache = null;
  queryClient.clear();
}

/** Empties the query client and deletes the saved cache, with any save that is still pending. */
export async function deleteQueryCache() {
  const persister = activeCache?.persister;
  closeQueryCache();
  await persister?.removeClient();
}
