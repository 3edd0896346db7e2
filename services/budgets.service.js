import { useApiQuery, useLeaseParams, usePagedApiQuery } from './queries';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BudgetList']>} */
export function useBudgetsQuery() {
  return useApiQuery({ topic: 'budgets', path: '/budgets', params: useLeaseParams() });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BudgetDetail']>} */
export function useBudgetQuery(categoryId) {
  return useApiQuery({ topic: 'budgets', path: `/budgets/${categoryId}` });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['TransactionList']>} */
export function useBudgetTransactionsQuery(categoryId) {
  return usePagedApiQuery({ topic: 'budgets', path: `/budgets/${categoryId}/transactions` });
}
