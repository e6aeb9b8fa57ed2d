import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import {
  Button,
  Card,
  Column,
  ListRow,
  Screen,
  SectionHeader,
  Sheet,
  Text,
  VirtualList,
} from '../common';
import licences from './generated/licences.json';

const CREDITS = ['fonts', 'icons', 'regions'] as const;

type LicensedComponent = (typeof licences.components)[number];

function Credits() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column gap="lg">
      <Card isList>
        <ListRow
          icon="book-open-page-variant-outline"
          title={t('profile.licences.worship')}
          subtitle={t('profile.licences.worshipText')}
          onPress={() => navigation.navigate('WorshipSources')}
        />
      </Card>
      <Card gap="lg">
        {CREDITS.map((name) => (
          <Column key={name} gap="xs">
            <Text variant="rowTitle" role="heading">
              {t(`profile.licences.${name}`)}
            </Text>
            <Text color="textSecondary">{t(`profile.licences.${name}Text`)}</Text>
          </Column>
        ))}
      </Card>
      <SectionHeader title={t('profile.licences.texts')} />
    </Column>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation();
  const [openComponent, setOpenComponent] = useState<LicensedComponent>();
  const closeSheet = () => setOpenComponent(undefined);
  return (
    <Screen title={t('profile.licences.title')} layout="fill">
      <VirtualList
        data={licences.components}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence}
            onPress={() => setOpenComponent(item)}
          />
        )}
        ListHeaderComponent={Credits}
      />
      {openComponent && (
        <Sheet title={openComponent.name} onClose={closeSheet}>
          <Text color="textSecondary">{licences.texts[openComponent.textIndex]}</Text>
          <Button variant="secondary" label={t('common.close')} onPress={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
