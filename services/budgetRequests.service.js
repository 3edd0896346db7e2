import { keepPreviousData, useMutation } from '@tanstack/react-query';

import { api } from './api';
import { useIsFeatureOffered } from './lease.service';
import { useApiQuery, usePagedApiQuery } from './queries';
import { invalidateTopics } from './queryClient';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/**
 * @param {Schemas['Budget']} budget
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['BudgetRequestList']>}
 */
export function useBudgetRequestsQuery(budget) {
  return usePagedApiQuery({
    topic: 'budget-requests',
    path: '/budget-requests',
    params: { lease_id: budget.lease_id, category_id: budget.id },
    enabled: useIsFeatureOffered('budget_change'),
  });
}

/**
 * Idle while `newAnnual` is null. The previous estimate is the placeholder for the next one.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DeductionEstimate']>}
 */
export function useDeductionEstimateQuery(categoryId, newAnnual) {
  return useApiQuery({
    topic: 'budgets',
    path: '/budget-requests/estimate',
    params: { category_id: categoryId, new_annual: newAnnual },
    enabled: newAnnual !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** The mutation takes a Schemas['NewBudgetRequest']. */
export function useCreateBudgetRequestMutation() {
  return useMutation({
    mutationFn: (request) => api.post('/budget-requests', request),
    // After a failure too: a request whose reply was lost is pending all the same.
    onSettled: () => invalidateTopics('budget-requests'),
  });
}
