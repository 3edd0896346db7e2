import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useSelectedLeaseId } from '../stores/lease.store';
import { fetchJson } from './api';

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Returns the `lease_id` parameter that scopes a request, and its query key, to the selected lease. */
export function useLeaseParams() {
  return { lease_id: useSelectedLeaseId() ?? undefined };
}

/**
 * GET `path` with `params`, cached under `topic`, the name that a live update invalidates.
 * Other options go to useQuery; `meta: {isPersisted: false}` keeps the reply off the disk.
 */
export function useApiQuery({ topic, path, params = {}, ...queryOptions }) {
  return useQuery({
    queryKey: [topic, path, params],
    queryFn: ({ signal }) => fetchJson(path, { params, signal }),
    ...queryOptions,
  });
}

/** useApiQuery for a list with cursors. `data` is the first page, with the items of every page. */
export function usePagedApiQuery({ topic, path, params = {}, ...queryOptions }) {
  return useInfiniteQuery({
    queryKey: [topic, path, params, 'paged'],
    queryFn: ({ pageParam, signal }) =>
      fetchJson(path, { params: { ...params, cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: mergePages,
    ...queryOptions,
  });
}
