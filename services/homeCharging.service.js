import { useIsFeatureOffered, useLeaseQuery } from './lease.service';
import { useApiQuery, useLeaseParams } from './queries';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/**
 * Makes no request for a lease that is not electric.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['HomeCharging']>}
 */
export function useHomeChargingQuery() {
  const isElectric = useLeaseQuery().data?.is_electric ?? false;
  return useApiQuery({
    topic: 'claims',
    path: '/home-charging',
    params: useLeaseParams(),
    enabled: useIsFeatureOffered('claims') && isElectric,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['HomeChargingEstimate']>} */
export function useHomeChargingEstimateQuery({ startReadingId, endReadingId, isEnabled }) {
  return useApiQuery({
    topic: 'claims',
    path: '/home-charging/estimate',
    params: { ...useLeaseParams(), start_reading_id: startReadingId, end_reading_id: endReadingId },
    enabled: isEnabled,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
