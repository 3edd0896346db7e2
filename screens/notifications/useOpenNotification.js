import { StackActions } from '@react-navigation/native';

import useSwitchLease from '../../hooks/useSwitchLease';
import { useLeaseQuery } from '../../services/lease.service';
import { useMarkReadMutation } from '../../services/notification.service';

function navigateToTarget(navigation, targetType, targetId) {
  const openTab = (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
  // A new screen every time, because the one on top may belong to another lease.
  const openScreen = (name, params) => navigation.dispatch(StackActions.push(name, params));
  switch (targetType) {
    case 'claim':
      return openScreen('ClaimDetail', { claimId: targetId });
    case 'category':
      return openScreen('CategoryDetail', { categoryId: targetId });
    case 'end_of_lease':
      return openScreen('EndOfLease');
    case 'kilometres':
      return openTab('Kilometres');
    default:
      return openTab('Home');
  }
}

/** Returns the function that marks a notification read, switches to its lease and opens its target. */
export default function useOpenNotification(navigation) {
  const currentLeaseId = useLeaseQuery().data?.id;
  const switchLease = useSwitchLease();
  const markRead = useMarkReadMutation();

  return function openNotification({ id, read_at, lease_id: leaseId, target_type, target_id }) {
    if (id && !read_at) markRead.mutate({ ids: [id] });
    if (leaseId && leaseId !== currentLeaseId) switchLease(leaseId);
    navigateToTarget(navigation, target_type, target_id);
  };
}
