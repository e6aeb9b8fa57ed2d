import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, Column, ListRow, Screen, Text } from '../common';

const CREDITS = ['fonts', 'icons', 'regions', 'software'] as const;

export function LicencesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('profile.licences.title')}>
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
    </Screen>
  );
}
