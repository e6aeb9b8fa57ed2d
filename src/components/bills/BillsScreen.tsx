import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';
import type { Shortcut } from '../../types/feature';
import {
  Card,
  Column,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  ShortcutTiles,
  SkeletonRows,
  Text,
  VirtualList,
} from '../common';
import { SavedNumberRow } from './components/SavedNumberRow';
import { useSavedNumbers } from './hooks/useSavedNumbers';
import type { BillerCategory } from './types';
import { CATEGORY_STYLES } from './utils/categories';

const MAIN_CATEGORIES = ['education', 'electricity_token', 'ewallet'] as const;

const OTHER_CATEGORY_ROWS: BillerCategory[][] = [
  ['airtime', 'data', 'electricity_bill'],
  ['water', 'bpjs', 'internet'],
];

function createShortcut(category: BillerCategory): Shortcut {
  return {
    icon: CATEGORY_STYLES[category].icon,
    labelKey: `bills.categories.${category}`,
    link: { screen: 'Billers', params: { category } },
  };
}

function ListHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column gap="lg" style={styles.header}>
      <Card isList>
        {MAIN_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            {...CATEGORY_STYLES[category]}
            title={t(`bills.categories.${category}`)}
            subtitle={t(`bills.descriptions.${category}`)}
            onPress={() => navigation.navigate('Billers', { category })}
          />
        ))}
      </Card>
      <Column gap="md">
        <SectionHeader title={t('bills.others')} />
        {OTHER_CATEGORY_ROWS.map((categories) => (
          <ShortcutTiles key={categories[0]} shortcuts={categories.map(createShortcut)} />
        ))}
      </Column>
      <SectionHeader title={t('bills.saved.title')} />
    </Column>
  );
}

export function BillsScreen() {
  const { t } = useTranslation();
  const savedQuery = useSavedNumbers();
  return (
    <Screen title={t('bills.hubTitle')} layout="fill">
      <VirtualList
        data={savedQuery.data?.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SavedNumberRow savedNumber={item} />}
        ListHeaderComponent={ListHeader}
        ListEmptyComponent={
          <QueryView query={savedQuery} skeleton={<SkeletonRows rowCount={2} />}>
            {() => <Text color="textMuted">{t('bills.saved.emptyHint')}</Text>}
          </QueryView>
        }
        onRefresh={savedQuery.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
});
