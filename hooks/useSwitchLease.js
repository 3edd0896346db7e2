import { useLeasesQuery } from '../services/lease.service';
import { selectLease } from '../stores/lease.store';

/** Returns the function that selects the lease with `leaseId`. */
export default function useSwitchLease() {
  const defaultLeaseId = useLeasesQuery().data?.items[0]?.id;
  // The default lease is cached without an ID, so selecting null keeps it available offline.
  return (leaseId) => selectLease(leaseId === defaultLeaseId ? null : leaseId);
}
