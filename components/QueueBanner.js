import { useLeaseQuery, useLeasesQuery } from '../services/lease.service';
import { useQueueStore } from '../stores/queue.store';
import Banner from './Banner';
import ErrorBanner from './ErrorBanner';

/**
 * Reports what a list of the selected lease's queue cannot: a saved queue that is unreadable, or a
 * refused item of another lease whose kind is one of `kinds`.
 */
export default function QueueBanner({ kinds, noun }) {
  const { items, isUnreadable } = useQueueStore();
  const selectedLeaseId = useLeaseQuery().data?.id;
  const leases = useLeasesQuery().data?.items ?? [];
  if (isUnreadable) return <ErrorBanner error={{ code: 'queue_unreadable' }} />;

  const refusedItems = items.filter((item) => item.refusalCode && kinds.includes(item.kind));
  const otherLease = leases.find(
    ({ id }) => id !== selectedLeaseId && refusedItems.some((item) => item.leaseId === id),
  );
  if (!selectedLeaseId || !otherLease) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={`A ${noun} for ${otherLease.rego} needs attention. Switch lease to see it.`}
    />
  );
}
