import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/types';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Card, ListRow, QueryView, Screen, SectionHeader, StateMessage, Text } from '../../common';
import { PRODUCT_STYLES } from '../products';
import { useFunds } from './FundLoader';
import { FundRow } from './FundRow';

export function FundsScreen({ navigation }: RootScreenProps<'Funds'>) {
  const { t } = useTranslation();
  const query = useFunds();
  const openFund = (fundId: string) => navigation.navigate('Fund', { fundId });
  return (
    <Screen title={t('invest.funds.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ riskProfile, items }) => {
          const heldRows = items.flatMap((fund) =>
            fund.position ? (
              <FundRow
                key={fund.id}
                fund={fund}
                value={formatRupiah(fund.position.value + fund.position.processingAmount)}
                {...(fund.position.processingAmount > 0 && {
                  subtitle: t('invest.funds.processingAmount', {
                    amount: fund.position.processingAmount,
                  }),
                })}
                onPress={() => openFund(fund.id)}
              />
            ) : (
              []
            )
          );
          const fundsOnSale = items.filter((fund) => fund.isOnSale);
          return (
            <>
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
              {heldRows.length > 0 && (
                <>
                  <SectionHeader title={t('invest.funds.yours')} />
                  <Card isList>{heldRows}</Card>
                </>
              )}
              {fundsOnSale.length ? (
                <>
                  <SectionHeader title={t('invest.funds.all')} />
                  <Card isList>
                    {fundsOnSale.map((fund) => (
                      <FundRow key={fund.id} fund={fund} onPress={() => openFund(fund.id)} />
                    ))}
                  </Card>
                  <Text variant="caption" color="textMuted">
                    {t('invest.funds.pastReturns')}
                  </Text>
                </>
              ) : (
                <StateMessage
                  {...PRODUCT_STYLES.funds}
                  title={t('invest.funds.empty.title')}
                  text={t('invest.funds.empty.text')}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
