import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { useDevice } from '../../services/device';
import { Card, Column, Icon, ListRow, Notice, Screen } from '../common';
import { SearchList } from './components/SearchList';
import { readCoarsePosition } from './utils/currentPosition';
import { searchRegencies } from './utils/locations';
import { changePrayerSetting, usePrayerSetting, type PrayerSetting } from './worshipStore';

export function PrayerLocationScreen({ navigation }: RootScreenProps<'PrayerLocation'>) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const setting = usePrayerSetting();
  const { status, requestPermission, openSettings } = usePermission('location');
  const [query, setQuery] = useState('');
  const positionRequest = useMutation({
    mutationFn: async () =>
      (await requestPermission()) === 'granted' ? readCoarsePosition(location) : null,
  });
  const isDenied = status === 'blocked' || (status === 'denied' && positionRequest.isSuccess);

  const chooseLocation = (change: Partial<PrayerSetting>) => {
    changePrayerSetting({ city: null, lat: null, lng: null, ...change });
    navigation.goBack();
  };
  // A callback given to `mutate` does not run once the customer has chosen a city and left.
  const locateDevice = () =>
    positionRequest.mutate(undefined, {
      onSuccess: (position) => position && chooseLocation(position),
    });

  const selectedIcon = <Icon name="check" color="accent" />;
  const header = (
    <Column gap="md">
      <Card isList>
        <ListRow
          icon="crosshairs-gps"
          title={t('worship.location.useCurrent')}
          subtitle={t(
            positionRequest.isPending
              ? 'worship.location.locating'
              : 'worship.location.useCurrentText'
          )}
          trailing={setting.lat === null ? undefined : selectedIcon}
          isDisabled={positionRequest.isPending}
          onPress={locateDevice}
        />
      </Card>
      {isDenied && (
        <Notice
          tone="warning"
          text={t('worship.location.denied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {positionRequest.isError && (
        <Notice tone="warning" text={t('worship.location.unavailable')} />
      )}
    </Column>
  );
  return (
    <Screen title={t('worship.location.title')} layout="fill">
      <SearchList
        placeholder={t('worship.location.search')}
        query={query}
        onQueryChange={setQuery}
        data={searchRegencies(query)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name, province } }) => (
          <ListRow
            title={name}
            subtitle={province}
            trailing={code === setting.city && selectedIcon}
            onPress={() => chooseLocation({ city: code })}
          />
        )}
        ListHeaderComponent={query ? null : header}
        empty={{ title: t('worship.location.emptyTitle'), text: t('worship.location.emptyText') }}
      />
    </Screen>
  );
}
