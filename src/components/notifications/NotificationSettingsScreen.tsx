import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getQueryKey, useApiQuery } from '../../hooks/useApiQuery';
import { api, queryClient, type Schemas } from '../../services/api';
import { useIsOnline } from '../../services/connectivity';
import {
  Card,
  ErrorNotice,
  ListRow,
  Notice,
  Pill,
  QueryView,
  Screen,
  SwitchRow,
  Text,
} from '../common';
import { CATEGORY_STYLES } from './utils/categoryStyles';

const MUTABLE_CATEGORIES = ['transaction', 'reminder', 'application'] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useApiQuery('/notification-settings', {});
  const update = useMutation({
    mutationFn: (body: Schemas['NotificationSettingRequest']) =>
      api.put('/notification-settings', { body }),
    onSuccess: (settings) =>
      queryClient.setQueryData(getQueryKey('/notification-settings'), settings),
    // Serialises updates, so that the last response holds the final settings.
    scope: { id: 'notification-settings' },
  });
  const pendingChange = update.isPending ? update.variables : undefined;
  const getRowProps = (category: Schemas['NotificationCategory']) => ({
    ...CATEGORY_STYLES[category],
    title: t(`notifications.categories.${category}.title`),
    subtitle: t(`notifications.categories.${category}.text`),
  });
  return (
    <Screen title={t('notifications.settings.title')}>
      <Text color="textSecondary">{t('notifications.settings.text')}</Text>
      <QueryView query={query}>
        {({ mutedCategories }) => (
          <Card isList>
            {MUTABLE_CATEGORIES.map((category) => (
              <SwitchRow
                key={category}
                {...getRowProps(category)}
                isOn={
                  pendingChange?.category === category
                    ? !pendingChange.isMuted
                    : !mutedCategories.includes(category)
                }
                isDisabled={!isOnline}
                onChange={(isOn) => update.mutate({ category, isMuted: !isOn })}
              />
            ))}
            <ListRow
              {...getRowProps('security')}
              trailing={<Pill tone="textMuted" label={t('notifications.settings.alwaysOn')} />}
            />
          </Card>
        )}
      </QueryView>
      <ErrorNotice error={update.error} />
      <Notice icon="shield-check-outline" text={t('notifications.settings.mandatory')} />
    </Screen>
  );
}
