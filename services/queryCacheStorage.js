import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';

import { getAdapters } from '../adapters/registry';
import { getQueryCacheKey } from '../constants/storageKeys';
import { queryClient } from './queryClient';

/** Raise this when a cached reply changes shape: a cache with another version is discarded. */
const CACHE_FORMAT_VERSION = '1';

// Android's AsyncStorage holds about 2 MB an entry.
const MAX_PERSISTED_QUERY_COUNT = 80;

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

/**
 * Each operation gets its own persister. A reused one delays its later saves with a timer that can
 * be neither awaited nor cancelled.
 */
function createPersister(driverId) {
  return createAsyncStoragePersister({
    storage: getAdapters().storage,
    key: getQueryCacheKey(driverId),
    serialize: serializeCache,
    retry: removeOldestQuery,
  });
}

function createPersistOptions(driverId) {
  return { queryClient, persister: createPersister(driverId), buster: CACHE_FORMAT_VERSION };
}

/** Loads the saved queries of `driverId` into the query client. An unreadable cache is deleted. */
export function restoreQueries(driverId) {
  const options = { ...createPersistOptions(driverId), maxAge: Infinity };
  return persistQueryClientRestore(options).catch(() => {});
}

/** Saves the query client as the cache of `driverId`, without the oldest queries if space runs out. */
export function writeQueries(driverId) {
  return persistQueryClientSave({
    ...createPersistOptions(driverId),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
}

export function deleteQueries(driverId) {
  return createPersister(driverId).removeClient();
}
