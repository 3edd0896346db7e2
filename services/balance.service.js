import { useMutation } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { getDriverId } from '../stores/session.store';
import { getToday } from '../utils/dates';
import { downloadDocument, sanitizeFileName } from './documents';
import { useApiQuery, useLeaseParams, usePagedApiQuery } from './queries';

/** @typedef {import('./api-types').components['schemas']} Schemas */

const EXPORT_DIRECTORY = 'exports';

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Balance']>} */
export function useBalanceQuery() {
  return useApiQuery({ topic: 'balance', path: '/balance', params: useLeaseParams() });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BalanceForecast']>} */
export function useBalanceForecastQuery() {
  return useApiQuery({ topic: 'balance', path: '/balance/forecast', params: useLeaseParams() });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['TransactionList']>} */
export function useTransactionsQuery() {
  return usePagedApiQuery({ topic: 'balance', path: '/transactions', params: useLeaseParams() });
}

/** @param {Schemas['Lease']} lease */
async function shareActivityCsv(lease) {
  const { documentFiles } = getAdapters();
  const bytes = await downloadDocument('/export', { params: { lease_id: lease.id } });
  const fileName = sanitizeFileName(`Novalane-${lease.rego}-activity-${getToday()}.csv`);
  const uri = await documentFiles.replace(getDriverId(), EXPORT_DIRECTORY, fileName, bytes);
  await documentFiles.share(uri, 'text/csv');
}

/** The mutation takes a lease, and opens the share sheet with its transactions and claims. */
export function useExportMutation() {
  return useMutation({ mutationFn: shareActivityCsv });
}
