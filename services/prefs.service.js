import { useMutation } from '@tanstack/react-query';

import { api } from './api';
import { useApiQuery } from './queries';
import { queryClient } from './queryClient';

/** @typedef {import('./api-types').components['schemas']} Schemas */

const PREFS_FILTER = { queryKey: ['prefs'] };

function mergeIntoCache(changes) {
  queryClient.setQueriesData(PREFS_FILTER, (prefs) => prefs && { ...prefs, ...changes });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Prefs']>} */
export function usePrefsQuery() {
  return useApiQuery({ topic: 'prefs', path: '/prefs' });
}

/** The mutation takes {name, isOn}. The change shows at once, and is undone if the save fails. */
export function useSetPrefMutation() {
  return useMutation({
    // Saves run in order, so that the last tap wins.
    scope: { id: 'prefs' },
    mutationFn: ({ name, isOn }) => api.put('/prefs', { [name]: isOn }),
    async onMutate({ name, isOn }) {
      await queryClient.cancelQueries(PREFS_FILTER);
      mergeIntoCache({ [name]: isOn });
    },
    onError: (_error, { name, isOn }) => mergeIntoCache({ [name]: !isOn }),
  });
}
