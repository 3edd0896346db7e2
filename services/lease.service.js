import { useApiQuery, useLeaseParams } from './queries';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Lease']>} */
export function useLeaseQuery() {
  return useApiQuery({ topic: 'lease', path: '/lease', params: useLeaseParams() });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LeaseList']>} */
export function useLeasesQuery() {
  return useApiQuery({ topic: 'lease', path: '/leases' });
}

/**
 * Returns false once the lease shows that its provider lacks `feature`. It is true until the lease
 * has loaded, so that requests go out in parallel.
 * @param {Schemas['Provider']['features'][number]} feature
 */
export function useIsFeatureOffered(feature) {
  return useLeaseQuery().data?.provider.features.includes(feature) ?? true;
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['EndOfTerm']>} */
export function useEndOfTermQuery() {
  return useApiQuery({ topic: 'lease', path: '/lease/end-of-term', params: useLeaseParams() });
}
