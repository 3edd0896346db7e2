import { create } from 'zustand';

import { getAdapters } from '../adapters/registry';
import { getSelectedLeaseKey } from '../constants/storageKeys';
import { getDriverId } from './session.store';

const useLeaseStore = create(() => ({ selectedLeaseId: null }));

/** Returns the lease that the driver switched to, or null for the server's default lease. */
export function useSelectedLeaseId() {
  return useLeaseStore((state) => state.selectedLeaseId);
}

export async function selectLease(leaseId) {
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
