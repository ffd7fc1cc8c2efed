import { useApiMutation, useApiQuery, usePagedQuery } from '../../api/hooks';

const UNREAD_POLL_INTERVAL_MS = 120_000;

/** @returns {{data?: import('../../api/schema').components['schemas']['NotificationItem'][]}} */
export function useNotifications() {
  return usePagedQuery('/notifications', { isPersisted: true, staleTime: 0 });
}

export function useUnreadNotificationCount() {
  return useApiQuery('/notifications/summary', {
    isPersisted: true,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  }).data?.unreadCount;
}

/** The open list is not refetched, so its unread marks stay until the next visit. */
export function useMarkNotificationsRead() {
  return useApiMutation(
    (api, lastReadId) => api.put('/notifications/read-marker', { body: { lastReadId } }),
    {
      invalidatedPaths: ['/notifications/summary'],
      showsErrorToast: false,
    },
  );
}

/** A null token stops push to this device. */
export function useSetPushToken() {
  return useApiMutation(
    (api, body) => (body ? api.put('/me/push-token', { body }) : api.delete('/me/push-token')),
    {
      showsErrorToast: false,
    },
  );
}
