import { useMutation, useQuery } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { api } from './api';
import { queryClient } from './queryClient';

const PERMISSION_QUERY_KEY = ['push-permission'];

/** Returns the permission, or undefined until it is known. It is read again on each return to the app. */
export function usePushPermission() {
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => getAdapters().pushGateway.getPermission(),
    staleTime: 0,
    meta: { isPersisted: false },
  }).data;
}

async function registerDevice() {
  const { pushGateway, system } = getAdapters();
  const token = await pushGateway.register();
  if (!token) return;

  /** @type {import('./api-types').components['schemas']['Device']} */
  const device = { token, platform: system.platform };
  await api.post('/devices', device);
}

/** The mutation asks for permission if needed, then gives the server the phone's push token. */
export function useRegisterDeviceMutation() {
  return useMutation({
    mutationFn: registerDevice,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
}
