import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { pickText } from '../../i18n';
import { spacing } from '../../theme';
import { formatRupiah } from '../../utils/formatNumbers';
import {
  Card,
  Column,
  Icon,
  IconBadge,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  SegmentedTabs,
  Skeleton,
  StateMessage,
  Text,
  Touchable,
  VirtualList,
} from '../common';
import { describeDeparture, PackageSheet, type PilgrimagePackage } from './components/PackageSheet';

const KINDS = ['umrah', 'hajj'] as const;

function PackageCard({ item, onPress }: { item: PilgrimagePackage; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Card gap="md">
        <Row>
          <IconBadge name="mosque-outline" tone="gold" size={48} />
          <Column isFlexible>
            <Text variant="section" numberOfLines={2}>
              {pickText(item.name)}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {item.organizer}
            </Text>
          </Column>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
        <Row gap="sm" style={styles.facts}>
          <Pill tone="textMuted" icon="calendar-outline" label={describeDeparture(item, t)} />
          <Pill
            tone="textMuted"
            icon="clock-outline"
            label={t('hajj.packages.dayCount', { dayCount: item.dayCount })}
          />
          <Pill tone="textMuted" icon="airplane-takeoff" label={item.departureCity} />
        </Row>
        <Row gap="xs" justify="space-between" style={styles.facts}>
          <Text color="textMuted">{t('hajj.packages.perPerson')}</Text>
          <Text variant="header">{formatRupiah(item.price)}</Text>
        </Row>
      </Card>
    </Touchable>
  );
}

export function PilgrimagePackagesScreen() {
  const { t } = useTranslation();
  const query = useApiQuery('/hajj/packages', {});
  const [kind, setKind] = useState<PilgrimagePackage['kind']>('umrah');
  const [openPackage, setOpenPackage] = useState<PilgrimagePackage>();
  const packages = query.data?.items.filter((item) => item.kind === kind) ?? [];
  return (
    <Screen title={t('hajj.packages.title')} layout="fill">
      <VirtualList
        data={packages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PackageCard item={item} onPress={() => setOpenPackage(item)} />}
        ListHeaderComponent={
          <SegmentedTabs
            options={KINDS.map((value) => ({ value, label: t(`hajj.packages.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        }
        ListHeaderComponentStyle={styles.item}
        ListEmptyComponent={
          <QueryView query={query} skeleton={<Skeleton height={170} />}>
            {() => (
              <StateMessage
                icon="airplane"
                title={t('hajj.packages.emptyTitle')}
                text={t('hajj.packages.emptyText')}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          packages.length ? <Notice text={t('hajj.packages.disclaimer')} /> : null
        }
        onRefresh={query.refetch}
      />
      {openPackage && <PackageSheet item={openPackage} onClose={() => setOpenPackage(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.lg },
  facts: { flexWrap: 'wrap' },
});
