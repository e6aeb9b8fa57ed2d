import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccounts } from '../../hooks/useAccounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { api, type Account, type Schemas } from '../../services/api';
import { groupThousands } from '../../utils/formatNumbers';
import { createRupiahField } from '../../utils/formFields';
import { Button, FormAmountField, QueryView, Screen, SelectField } from '../common';
import { DayOfMonthPicker } from './components/DayOfMonthPicker';
import { PlanAuthorizationSheet, type PlanDraft } from './components/PlanAuthorizationSheet';
import { useHajjOverview } from './hooks/useHajjOverview';

const PRESET_AMOUNTS = [100_000, 250_000, 500_000];

export function HajjPlanScreen() {
  const { t } = useTranslation();
  const overviewQuery = useHajjOverview();
  const accountsQuery = useAccounts();
  if (overviewQuery.data && accountsQuery.data) {
    const accounts = accountsQuery.data.items.filter(({ type }) => type === 'savings');
    return <HajjPlanForm overview={overviewQuery.data} accounts={accounts} />;
  }
  return (
    <Screen title={t('hajj.plan.title')}>
      <QueryView<unknown> query={overviewQuery.data ? accountsQuery : overviewQuery}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

interface HajjPlanFormProps {
  overview: Schemas['HajjOverview'];
  accounts: Account[];
}

function HajjPlanForm({ overview: { plan, minDeposit }, accounts }: HajjPlanFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [dayOfMonth, setDayOfMonth] = useState(plan?.dayOfMonth ?? 1);
  const [sourceAccountId, setSourceAccountId] = useState(plan?.sourceAccountId);
  const sourceOptions = accounts.map(({ id, number }) => ({
    value: id,
    label: `${t('common.accountTypes.savings')} ••••\u00a0${number.slice(-4)}`,
  }));
  const source = sourceOptions.find(({ value }) => value === sourceAccountId) ?? sourceOptions[0];
  const { control, handleSubmit } = useForm({
    defaultValues: { monthlyAmount: groupThousands(plan?.monthlyAmount ?? '') },
    resolver: zodResolver(
      z.object({ monthlyAmount: createRupiahField(t, { minimum: minDeposit }) })
    ),
  });
  const previewing = useMutation({
    mutationFn: async (terms: PlanDraft['terms']): Promise<PlanDraft> => ({
      terms,
      preview: await api.post('/hajj/plan/previews', { body: terms }),
    }),
  });
  const handleContinue = handleSubmit(
    ({ monthlyAmount }) =>
      source && previewing.mutate({ monthlyAmount, dayOfMonth, sourceAccountId: source.value })
  );

  return (
    <Screen
      title={t('hajj.plan.title')}
      error={previewing.error}
      footer={
        <Button
          label={t('common.continue')}
          needsConnection
          isDisabled={!source}
          isLoading={previewing.isPending}
          onPress={handleContinue}
        />
      }
    >
      <FormAmountField
        control={control}
        name="monthlyAmount"
        label={t('hajj.plan.amount')}
        presets={PRESET_AMOUNTS}
        isLarge
      />
      <DayOfMonthPicker value={dayOfMonth} onChange={setDayOfMonth} />
      <SelectField
        label={t('hajj.plan.source')}
        options={sourceOptions}
        value={source?.value}
        onChange={setSourceAccountId}
      />
      {previewing.data && source && (
        <PlanAuthorizationSheet
          draft={previewing.data}
          sourceName={source.label}
          onClose={previewing.reset}
          onSaved={navigation.goBack}
        />
      )}
    </Screen>
  );
}
