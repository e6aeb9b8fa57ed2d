import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import {
  Card,
  Column,
  ListRow,
  PagedList,
  Screen,
  SectionHeader,
  SegmentedTabs,
  Touchable,
} from '../common';
import { CampaignSummary } from './components/CampaignSummary';

const FILTERS = ['all', 'donation', 'infaq'] as const;

export function GivingScreen({ navigation }: RootScreenProps<'Giving'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = usePagedQuery('/giving/campaigns', {
    query: { kind: filter === 'all' ? undefined : filter },
  });
  const options = FILTERS.map((value) => ({
    value,
    label: t(value === 'all' ? 'giving.allKinds' : `giving.purposes.${value}`),
  }));

  return (
    <Screen title={t('giving.title')} layout="fill">
      <PagedList
        query={query}
        empty={{
          icon: 'hand-heart-outline',
          title: t('giving.emptyTitle'),
          text: t('giving.emptyText'),
        }}
        ListHeaderComponent={
          <Column gap="md" style={styles.item}>
            <Card isList>
              <ListRow
                icon="hand-heart-outline"
                tone="success"
                title={t('giving.directTitle')}
                subtitle={t('giving.directText')}
                onPress={() => navigation.navigate('InstitutionGiving', { purpose: 'infaq' })}
              />
            </Card>
            <SectionHeader title={t('giving.campaigns')} />
            <SegmentedTabs options={options} value={filter} onChange={setFilter} />
          </Column>
        }
        renderItem={({ item }) => (
          <Touchable
            style={styles.item}
            onPress={() => navigation.navigate('Campaign', { campaignId: item.id })}
          >
            <Card>
              <CampaignSummary campaign={item} lineCount={2} />
            </Card>
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { marginBottom: spacing.md } });
