import { useLeaseQuery } from '../services/lease.service';
import { selectLease } from '../stores/lease.store';
import { useQueueStore } from '../stores/queue.store';
import Banner from './Banner';
import ErrorBanner from './ErrorBanner';

/**
 * Reports what a list of the selected lease's queue cannot: a saved queue that is unreadable, or a
 * refused item of another lease whose kind is one of `kinds`.
 */
export default function QueueBanner({ kinds, noun }) {
  const { items, isUnreadable } = useQueueStore();
  const lease = useLeaseQuery().data;
  if (isUnreadable) return <ErrorBanner error={{ code: 'queue_unreadable' }} />;

  const refusedItem = items.find(
    (item) => item.refusalCode && kinds.includes(item.kind) && item.leaseId !== lease?.id,
  );
  if (!lease || !refusedItem) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={`A ${noun} for your other car needs attention.`}
      onPress={() => selectLease(refusedItem.leaseId)}
    />
  );
}
