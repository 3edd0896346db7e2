import { create } from 'zustand';

/** On iOS, Face ID and the app switcher end `isActive` while `isForeground` stays true. */
export const useNetworkStore = create(() => ({
  isOnline: true,
  isForeground: true,
  isActive: true,
}));

export function useIsOnline() {
  return useNetworkStore((state) => state.isOnline);
}
