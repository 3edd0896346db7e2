import { useMutation } from '@tanstack/react-query';

import { api } from './api';
import { usePagedApiQuery } from './queries';
import { invalidateTopics } from './queryClient';

/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['NotificationList']>} */
export function useNotificationsQuery() {
  return usePagedApiQuery({ topic: 'notifications', path: '/notifications' });
}

export function useUnreadNotificationCount() {
  return useNotificationsQuery().data?.unread_count ?? 0;
}

/** The mutation takes a Schemas['NotificationSelection']; without `ids` it marks them all. */
export function useMarkReadMutation() {
  return useMutation({
    mutationFn: (selection) => api.post('/notifications/read', selection),
    onSuccess: () => invalidateTopics('notifications'),
  });
}
