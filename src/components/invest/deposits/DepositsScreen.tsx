import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Button, Column, ListRow, PagedList, Screen, SectionHeader } from '../../common';
import { PRODUCT_STYLES } from '../products';
import { RatioTable } from './RatioTable';

export function DepositsScreen({ navigation }: RootScreenProps<'Deposits'>) {
  const { t } = useTranslation();
  const query = usePagedQuery('/deposits', {}, { isPersisted: true });
  return (
    <Screen
      title={t('invest.deposits.title')}
      layout="fill"
      footer={
        <Button
          label={t('invest.deposits.open')}
          needsConnection
          onPress={() => navigation.navigate('NewDeposit')}
        />
      }
    >
      <PagedList
        query={query}
        ListHeaderComponent={
          <Column gap="lg">
            <RatioTable />
            <SectionHeader title={t('invest.deposits.yours')} />
          </Column>
        }
        renderItem={({ item }) => (
          <ListRow
            icon={PRODUCT_STYLES.deposits.icon}
            tone={item.status === 'active' ? PRODUCT_STYLES.deposits.tone : 'textMuted'}
            title={t('invest.deposits.name', { monthCount: item.tenorMonths })}
            subtitle={
              item.status === 'active'
                ? t('invest.deposits.maturesOn', { date: item.maturityDate })
                : t(`invest.deposits.statuses.${item.status}`)
            }
            value={formatRupiah(item.principal)}
            onPress={() => navigation.navigate('Deposit', { depositId: item.id })}
          />
        )}
        empty={{
          ...PRODUCT_STYLES.deposits,
          title: t('invest.deposits.empty.title'),
          text: t('invest.deposits.empty.text'),
        }}
      />
    </Screen>
  );
}
