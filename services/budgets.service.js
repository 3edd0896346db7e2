import { useApiQuery, useLeaseParams, usePagedApiQuery } from './queries';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BudgetList']>} */
export function useBudgetsQuery() {
  return useApiQuery({ topic: 'budgets', path: '/budgets', params: useLeaseParams() });
}

/**
 * Starts from the category's item in the list, which lacks only `points`, so that a category that
 * was never opened still shows at once and offline.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BudgetDetail']>}
 */
export function useBudgetQuery(categoryId) {
  const listQuery = useBudgetsQuery();
  return useApiQuery({
    topic: 'budgets',
    path: `/budgets/${categoryId}`,
    initialData: listQuery.data?.items.find(({ id }) => id === categoryId),
    initialDataUpdatedAt: listQuery.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['TransactionList']>} */
export function useBudgetTransactionsQuery(categoryId) {
  return usePagedApiQuery({ topic: 'budgets', path: `/budgets/${categoryId}/transactions` });
}
