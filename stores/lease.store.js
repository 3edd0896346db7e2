import { createContext, useContext } from 'react';
import { create } from 'zustand';

import { getAdapters } from '../adapters/registry';
import { getSelectedLeaseKey } from '../constants/storageKeys';
import { getDriverId } from './session.store';

const useLeaseStore = create(() => ({ selectedLeaseId: null }));

/** Holds the {leaseId} that overrides the selection within a stack screen. See LeaseScope. */
export const LeaseScopeContext = createContext(null);

/** Returns the lease that the driver switched to, or null for the server's default lease. */
export function useSelectedLeaseId() {
  const scope = useContext(LeaseScopeContext);
  return useLeaseStore((state) => (scope ? scope.leaseId : state.selectedLeaseId));
}

export async function selectLease(leaseId) {
  if (leaseId === useLeaseStore.getState().selectedLeaseId) return;
  useLeaseStore.setState({ selectedLeaseId: leaseId });
  await getAdapters().storage.setItem(getSelectedLeaseKey(getDriverId()), leaseId ?? '');
}

export async function restoreSelectedLease(driverId) {
  const leaseId = await getAdapters().storage.getItem(getSelectedLeaseKey(driverId));
  useLeaseStore.setState({ selectedLeaseId: leaseId || null });
}

export function deleteSelectedLease(driverId) {
  return getAdapters().storage.removeItem(getSelectedLeaseKey(driverId));
}
