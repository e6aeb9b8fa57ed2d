import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { spacing } from '../../../theme';
import { formatRupiah } from '../../../utils/formatNumbers';
import {
  Card,
  ListRow,
  QueryScreen,
  Screen,
  SectionHeader,
  StateMessage,
  Text,
  VirtualList,
} from '../../common';
import { PRODUCT_STYLES } from '../products';
import { useFunds, type Fund } from './FundLoader';
import { FundRow } from './FundRow';

type Section = 'yours' | 'all';

/** A row without a fund is its section's heading. */
interface ListItem {
  section: Section;
  fund?: Fund;
}

function listSectionItems(section: Section, funds: Fund[]): ListItem[] {
  return funds.length ? [{ section }, ...funds.map((fund) => ({ section, fund }))] : [];
}

function RiskProfileCard({ riskProfile }: Pick<Schemas['FundList'], 'riskProfile'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card isList>
      <ListRow
        icon="speedometer"
        title={
          riskProfile
            ? t('invest.funds.profile.current', {
                level: t(`invest.funds.profile.levels.${riskProfile}`),
              })
            : t('invest.funds.profile.start')
        }
        subtitle={t(`invest.funds.profile.${riskProfile ? 'retake' : 'startText'}`)}
        onPress={() => navigation.navigate('RiskProfile')}
      />
    </Card>
  );
}

function FundListItem({ section, fund }: ListItem) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!fund) {
    return (
      <View style={styles.heading}>
        <SectionHeader title={t(`invest.funds.${section}`)} />
      </View>
    );
  }
  const position = section === 'yours' ? fund.position : null;
  return (
    <FundRow
      fund={fund}
      value={position ? formatRupiah(position.value + position.processingAmount) : undefined}
      {...(!!position?.processingAmount && {
        subtitle: t('invest.funds.processingAmount', { amount: position.processingAmount }),
      })}
      onPress={() => navigation.navigate('Fund', { fundId: fund.id })}
    />
  );
}

export function FundsScreen() {
  const { t } = useTranslation();
  const query = useFunds();
  const title = t('invest.funds.title');
  const funds = query.data?.items ?? [];
  const heldFunds = funds.filter((fund) => fund.position);
  const fundsOnSale = funds.filter((fund) => fund.isOnSale);
  const footer = fundsOnSale.length ? (
    <Text variant="caption" color="textMuted" style={styles.disclaimer}>
      {t('invest.funds.pastReturns')}
    </Text>
  ) : (
    <StateMessage
      {...PRODUCT_STYLES.funds}
      title={t('invest.funds.empty.title')}
      text={t('invest.funds.empty.text')}
    />
  );
  return (
    <QueryScreen title={title} query={query}>
      {({ riskProfile }) => (
        <Screen title={title} layout="fill">
          <VirtualList
            data={[
              ...listSectionItems('yours', heldFunds),
              ...listSectionItems('all', fundsOnSale),
            ]}
            keyExtractor={({ section, fund }) => `${section} ${fund?.id}`}
            getItemType={({ fund }) => (fund ? 'fund' : 'heading')}
            renderItem={({ item }) => <FundListItem {...item} />}
            ListHeaderComponent={<RiskProfileCard riskProfile={riskProfile} />}
            ListFooterComponent={footer}
            onRefresh={query.refetch}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  disclaimer: { paddingTop: spacing.md },
});
