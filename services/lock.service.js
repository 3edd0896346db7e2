import { useQuery } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { saveLockSetting } from '../stores/lock.store';

/** Returns what the phone can unlock with, or undefined until known. It is read on each return. */
export function useLockCapabilities() {
  return useQuery({
    queryKey: ['lock-capabilities'],
    queryFn: () => getAdapters().localAuth.getCapabilities(),
    staleTime: 0,
    meta: { isPersisted: false },
  }).data;
}

/**
 * Changes the lock once the driver has passed the system prompt, so that they cannot lock themselves
 * out and nobody else can turn it off. Returns whether it changed.
 */
export async function changeLock(isOn) {
  const outcome = await getAdapters().localAuth.authenticate(
    isOn ? 'Turn on the app lock' : 'Turn off the app lock',
  );
  const isAllowed = outcome === 'success' || (outcome === 'unavailable' && !isOn);
  if (isAllowed) await saveLockSetting(isOn ? 'on' : 'off');
  return isAllowed;
}
