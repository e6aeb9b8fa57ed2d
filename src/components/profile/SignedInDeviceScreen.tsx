import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Card, ListRow, Pill, QueryView, Screen } from '../common';

export function SignedInDeviceScreen() {
  const { t } = useTranslation();
  const query = useApiQuery('/profile/device', {});
  return (
    <Screen title={t('profile.device.title')}>
      <Card isList>
        <QueryView query={query}>
          {({ deviceName, signedInAt }) => (
            <ListRow
              icon="cellphone"
              tone="success"
              title={deviceName}
              subtitle={t('profile.device.since', { signedInAt })}
              trailing={<Pill tone="success" label={t('profile.device.current')} />}
            />
          )}
        </QueryView>
      </Card>
      <Card isList>
        <ListRow
          icon="cellphone-arrow-down"
          title={t('profile.device.single')}
          subtitle={t('profile.device.singleText')}
        />
        <ListRow
          icon="lock-outline"
          title={t('profile.device.lock')}
          subtitle={t('profile.device.lockText')}
        />
      </Card>
    </Screen>
  );
}
