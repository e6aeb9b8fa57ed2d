import { useMutation } from '@tanstack/react-query';
import { useOpenAppLink } from '../../../hooks/useOpenAppLink';
import { api, invalidatePath, type Schemas } from '../../../services/api';

/** Marks a notification as read and opens its link. If the request fails, it stays unread. */
export function useOpenNotification(): (notification: Schemas['NotificationResponse']) => void {
  const openAppLink = useOpenAppLink();
  const markRead = useMutation({
    mutationFn: (id: string) => api.post('/notifications/{id}/read', { path: { id } }),
    onSuccess: () => invalidatePath('/notifications'),
  });
  return ({ id, readAt, link }) => {
    if (!readAt) {
      markRead.mutate(id);
    }
    if (link) {
      openAppLink(link);
    }
  };
}
