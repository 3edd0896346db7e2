import { useMutation, useMutationState } from '@tanstack/react-query';

import { api } from './api';
import { useApiQuery } from './queries';
import { queryClient } from './queryClient';

/** @typedef {import('./api-types').components['schemas']} Schemas */

const PREFS_KEY = ['prefs'];

const convertToUpdate = ({ name, isOn }) => ({ [name]: isOn });

async function cacheUpdate(update) {
  const filters = { queryKey: PREFS_KEY };
  // The reply to a fetch in flight may be older than `update`.
  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData(filters, (prefs) => prefs && { ...prefs, ...update });
}

/**
 * `data` includes the changes that are being saved. The cache holds only what the server has.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Prefs']>}
 */
export function usePrefsQuery() {
  const pendingUpdates = useMutationState({
    filters: { mutationKey: PREFS_KEY, status: 'pending' },
    select: (mutation) => convertToUpdate(mutation.state.variables),
  });
  return useApiQuery({
    topic: 'prefs',
    path: '/prefs',
    select: (prefs) => Object.assign({}, prefs, ...pendingUpdates),
  });
}

/** The mutation takes {name, isOn}. The change shows at once, and is undone if the save fails. */
export function useSetPrefMutation() {
  return useMutation({
    mutationKey: PREFS_KEY,
    // Saves run in order, so that the last tap wins.
    scope: { id: 'prefs' },
    mutationFn: (change) => api.put('/prefs', convertToUpdate(change)),
    onSuccess: (_response, change) => cacheUpdate(convertToUpdate(change)),
  });
}
