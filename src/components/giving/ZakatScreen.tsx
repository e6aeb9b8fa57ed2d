import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { formatRate } from '../../utils/formatNumbers';
import {
  Button,
  FormAmountField,
  HeroCard,
  IconButton,
  QueryView,
  Screen,
  SegmentedTabs,
  Skeleton,
  Text,
} from '../common';
import { WealthFields } from './components/WealthFields';
import nisab from './data/nisab.json';
import { useIncomeForm, useWealthForm } from './hooks/useZakatForms';

const BASES = ['wealth', 'income'] as const;

export function ZakatScreen({ navigation }: RootScreenProps<'Zakat'>) {
  const { t } = useTranslation();
  const [basis, setBasis] = useState<Schemas['ZakatBasis']>('wealth');
  const assetsQuery = useApiQuery('/zakat/assets', {});
  const wealthForm = useWealthForm(assetsQuery.data);
  const incomeForm = useIncomeForm();
  const isWealth = basis === 'wealth';

  return (
    <Screen
      title={t('giving.zakat.title')}
      headerAction={
        <IconButton
          icon="history"
          label={t('giving.zakat.history')}
          onPress={() => navigation.navigate('ZakatHistory')}
        />
      }
      footer={
        <Button
          label={t('giving.zakat.calculate')}
          needsConnection
          isDisabled={isWealth && !assetsQuery.data}
          onPress={(isWealth ? wealthForm : incomeForm).showResult}
        />
      }
    >
      <SegmentedTabs
        options={BASES.map((value) => ({ value, label: t(`giving.zakat.bases.${value}`) }))}
        value={basis}
        onChange={setBasis}
      />
      <HeroCard kind="worship">
        <Text variant="header">
          {t(isWealth ? 'giving.zakat.rateOfAssets' : 'giving.zakat.rateOfIncome', {
            rate: formatRate(nisab.rate),
          })}
        </Text>
        <Text color="onHeroMuted">
          {t(`giving.zakat.explanations.${basis}`, { grams: nisab.goldGrams })}
        </Text>
      </HeroCard>
      {isWealth ? (
        <QueryView
          query={assetsQuery}
          skeleton={[1, 2, 3].map((key) => (
            <Skeleton key={key} height={72} />
          ))}
        >
          {() => <WealthFields control={wealthForm.control} />}
        </QueryView>
      ) : (
        <>
          <FormAmountField
            control={incomeForm.control}
            name="salary"
            label={t('giving.zakat.salary')}
            isLarge
          />
          <FormAmountField
            control={incomeForm.control}
            name="bonus"
            label={t('giving.zakat.bonus')}
          />
        </>
      )}
    </Screen>
  );
}
