import { create } from 'zustand';

import { getAdapters } from '../adapters/registry';

const BALANCE_HIDDEN_KEY = 'balance-hidden';

const useBalanceVisibilityStore = create(() => ({ isHidden: false }));

export function useIsBalanceHidden() {
  return useBalanceVisibilityStore((state) => state.isHidden);
}

export async function setBalanceHidden(isHidden) {
  useBalanceVisibilityStore.setState({ isHidden });
  await getAdapters().storage.setItem(BALANCE_HIDDEN_KEY, String(isHidden));
}

/** Runs before the first screen, so that a hidden balance never flashes at launch. */
export async function restoreBalanceVisibility() {
  const savedValue = await getAdapters().storage.getItem(BALANCE_HIDDEN_KEY);
  useBalanceVisibilityStore.setState({ isHidden: savedValue === 'true' });
}
