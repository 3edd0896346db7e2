import { useLeaseQuery } from '../../services/lease.service';
import { useMarkReadMutation } from '../../services/notification.service';
import { selectLease } from '../../stores/lease.store';

function navigateToTarget(navigation, targetType, targetId) {
  const openTab = (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
  switch (targetType) {
    case 'claim':
      return navigation.navigate('ClaimDetail', { claimId: targetId });
    case 'category':
      return navigation.navigate('CategoryDetail', { categoryId: targetId });
    case 'end_of_lease':
      return navigation.navigate('EndOfLease');
    case 'kilometres':
      return openTab('Kilometres');
    default:
      return openTab('Home');
  }
}

/** Returns the function that marks a notification read, switches to its lease and opens its target. */
export default function useOpenNotification(navigation) {
  const currentLeaseId = useLeaseQuery().data?.id;
  const markRead = useMarkReadMutation();

  return function openNotification({ id, lease_id: leaseId, target_type, target_id }) {
    if (id) markRead.mutate({ ids: [id] });
    if (leaseId && leaseId !== currentLeaseId) selectLease(leaseId);
    navigateToTarget(navigation, target_type, target_id);
  };
}
