import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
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
} from '../common';
import { SavedNumberList } from './components/SavedNumberList';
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

export function BillsScreen({ navigation }: RootScreenProps<'Bills'>) {
  const { t } = useTranslation();
  const savedQuery = useSavedNumbers();
  return (
    <Screen title={t('bills.hubTitle')} onRefresh={savedQuery.refetch}>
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
      <QueryView query={savedQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <SavedNumberList savedNumbers={items} />
          ) : (
            <Column gap="xs">
              <SectionHeader title={t('bills.saved.title')} />
              <Text color="textMuted">{t('bills.saved.emptyHint')}</Text>
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}
