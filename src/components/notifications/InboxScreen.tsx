import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { getErrorText } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { api, invalidatePath } from '../../services/api';
import { IconButton, PagedList, Screen, showToast } from '../common';
import { NotificationItem } from './components/NotificationItem';
import { useUnreadCount } from './hooks/useUnreadCount';

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('/notifications', {});
  const unreadCount = useUnreadCount();
  const markAllRead = useMutation({
    mutationFn: () => api.post('/notifications/read'),
    onSuccess: () => invalidatePath('/notifications'),
    onError: (error) => showToast(getErrorText(error)),
  });
  return (
    <Screen
      title={t('notifications.title')}
      layout="fill"
      headerAction={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="check-all"
              color="accent"
              label={t('notifications.markAllRead')}
              onPress={markAllRead.mutate}
            />
          )}
          <IconButton
            icon="cog-outline"
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <NotificationItem notification={item} />}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.empty.title'),
          text: t('notifications.empty.text'),
        }}
      />
    </Screen>
  );
}
