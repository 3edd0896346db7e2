import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOnline: true, isForeground: true }));

export function useIsOnline() {
  return useNetworkStore((state) => state.isOnline);
}
