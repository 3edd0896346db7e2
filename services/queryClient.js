import { QueryClient } from '@tanstack/react-query';

import { useNetworkStore } from '../stores/network.store';

// Every query key starts with a topic. A change to one topic also changes figures in these.
const DEPENDENT_TOPICS = {
  lease: ['balance', 'budgets', 'budget-requests', 'claims', 'readings', 'statements'],
  budgets: ['balance'],
  claims: ['balance', 'readings'],
  readings: ['claims'],
};

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a request fails at once instead of pausing, so that the screen can say so.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 30_000,
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < 1 && Boolean(error.isTransient) && useNetworkStore.getState().isOnline,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches the mounted queries that `topics` affect, and marks the other affected ones stale. */
export async function invalidateTopics(...topics) {
  const affectedTopics = topics.flatMap((topic) => [topic, ...(DEPENDENT_TOPICS[topic] ?? [])]);
  const isAffected = (query) => affectedTopics.includes(query.queryKey[0]);
  // invalidateQueries restarts a refetch but not a first fetch, whose reply may predate the change.
  await queryClient.cancelQueries({
    predicate: (query) => isAffected(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: isAffected });
}
