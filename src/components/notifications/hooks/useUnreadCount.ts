import { useApiQuery } from '../../../hooks/useApiQuery';

export function useUnreadCount(): number {
  return useApiQuery('/notifications/unread-count', {}).data?.unreadCount ?? 0;
}
