import { useMutation } from '@tanstack/react-query';

import { api } from './api';
import { useIsFeatureOffered } from './lease.service';
import { useLeaseParams, usePagedApiQuery } from './queries';
import { invalidateTopics } from './queryClient';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['ReadingList']>} */
export function useReadingsQuery() {
  return usePagedApiQuery({
    topic: 'readings',
    path: '/readings',
    params: useLeaseParams(),
    enabled: useIsFeatureOffered('km'),
  });
}

/** The mutation takes a Schemas['ReadingUpdate']. */
export function useUpdateReadingMutation(readingId) {
  return useMutation({
    mutationFn: (update) => api.put(`/readings/${readingId}`, update),
    onSuccess: () => invalidateTopics('readings'),
  });
}

export function useDeleteReadingMutation(readingId) {
  return useMutation({
    mutationFn: () => api.delete(`/readings/${readingId}`),
    onSuccess: () => invalidateTopics('readings'),
  });
}
