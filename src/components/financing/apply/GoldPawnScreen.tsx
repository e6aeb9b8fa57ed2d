import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { RootScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/api';
import { spacing } from '../../../theme';
import { createGramsField } from '../../../utils/formFields';
import {
  Button,
  CheckboxRow,
  FormAmountField,
  FormTextField,
  Notice,
  Screen,
  SegmentedTabs,
  Skeleton,
} from '../../common';
import { FigureCard } from '../components/FigureCard';
import { TermsDetails } from '../components/TermsDetails';
import type { OrderOf } from '../types';
import { FormLoader, type ApplicationFormProps } from './components/FormLoader';
import { NoGold, NoPlan } from './components/NoCollateral';
import { PawnGuideButton } from './components/PawnGuideButton';
import { PlanCard } from './components/PlanCard';
import { SubmitAction } from './components/SubmitAction';
import { createOptionalRupiahField, toAmountText, toGramsText } from './fields';
import { useSimulation } from './hooks/useSimulation';
import { useSubmission } from './hooks/useSubmission';

export function GoldPawnScreen({ route }: RootScreenProps<'GoldPawn'>) {
  return (
    <FormLoader
      product="gold_pawn"
      applicationId={route.params?.applicationId}
      optionsQuery={useApiQuery('/financing/collateral', {})}
      Form={GoldPawnForm}
    />
  );
}

/** Only the chosen source's field is validated. */
function createOrderSchema(isPlan: boolean, t: TFunction) {
  const ignoredField = z.string().transform(() => null);
  return z.object({
    product: z.literal('gold_pawn'),
    grams: isPlan ? ignoredField : createGramsField(t),
    planId: isPlan ? z.string().min(1) : ignoredField,
    loanAmount: createOptionalRupiahField(t),
  }) satisfies z.ZodType<OrderOf<'gold_pawn'>>;
}

function GoldPawnForm({
  options,
  previous,
}: ApplicationFormProps<'gold_pawn', Schemas['PawnCollateral']>) {
  const { t } = useTranslation();
  const submission = useSubmission();
  const { freeGrams, plans } = options;
  const requestedPlanId =
    useRoute<RootScreenProps<'GoldPawn'>['route']>().params?.planId ?? previous?.order.planId;
  const eligibleIds = plans.filter((plan) => plan.isEligible).map((plan) => plan.id);
  const hasGold = Number(freeGrams) > 0;
  const [chosenSource, setChosenSource] = useState<'holding' | 'plan'>();
  const source =
    chosenSource ?? (requestedPlanId || (!hasGold && plans.length) ? 'plan' : 'holding');
  const [isBorrowingLess, setIsBorrowingLess] = useState(!!previous?.order.loanAmount);
  const isPlan = source === 'plan';

  const orderSchema = createOrderSchema(isPlan, t);
  const { control, setValue, trigger } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(orderSchema),
    // `options` can be a cached response, so unedited fields follow it as it refreshes.
    resetOptions: { keepDirtyValues: true },
    values: {
      product: 'gold_pawn' as const,
      grams: toGramsText(previous?.order.grams ?? freeGrams),
      planId: requestedPlanId ?? '',
      loanAmount: toAmountText(previous?.order.loanAmount),
    },
  });
  const values = useWatch({ control });
  const planId = eligibleIds.find((id) => id === values.planId) ?? eligibleIds[0];
  const hasCollateral = isPlan ? planId !== undefined : hasGold;
  const order = hasCollateral
    ? orderSchema.safeParse({ ...values, planId: planId ?? '' }).data
    : undefined;
  const simulation = useSimulation(order);
  const terms = simulation.result?.terms;

  const toggleBorrowingLess = (isOn: boolean) => {
    setIsBorrowingLess(isOn);
    setValue('loanAmount', '', { shouldValidate: true, shouldDirty: true });
  };

  const holdingField = hasGold ? (
    <FormTextField
      control={control}
      name="grams"
      label={t('financing.pawns.grams')}
      hint={t('financing.pawns.available', { grams: freeGrams })}
      inputMode="decimal"
      trailing={
        <Button
          variant="link"
          label={t('financing.pawns.useAll')}
          style={styles.useAll}
          onPress={() =>
            setValue('grams', toGramsText(freeGrams), { shouldValidate: true, shouldDirty: true })
          }
        />
      }
    />
  ) : (
    <NoGold />
  );
  const planCards = plans.length ? (
    plans.map((plan) => (
      <PlanCard
        key={plan.id}
        plan={plan}
        isSelected={plan.id === planId}
        onSelect={() => setValue('planId', plan.id, { shouldDirty: true })}
      />
    ))
  ) : (
    <NoPlan />
  );

  return (
    <Screen
      title={t('financing.products.gold_pawn')}
      headerAction={<PawnGuideButton />}
      footer={
        hasCollateral && (
          <SubmitAction
            label={t('financing.pawns.submit')}
            simulation={simulation}
            submission={submission}
            onSubmit={() => (order ? submission.mutate({ order }) : trigger())}
          />
        )
      }
    >
      <SegmentedTabs
        options={[
          { value: 'holding', label: t('financing.pawns.holding') },
          { value: 'plan', label: t('financing.products.gold_instalment') },
        ]}
        value={source}
        onChange={setChosenSource}
      />
      {isPlan ? planCards : holdingField}
      {isPlan && plans.length > 0 && !hasCollateral && (
        <Notice text={t('financing.pawns.planRule')} />
      )}
      {hasCollateral && (
        <CheckboxRow
          label={t('financing.pawns.borrowLess')}
          isOn={isBorrowingLess}
          onChange={toggleBorrowingLess}
        />
      )}
      {hasCollateral && isBorrowingLess && (
        <FormAmountField
          control={control}
          name="loanAmount"
          label={t('financing.terms.loan')}
          hint={t('financing.pawns.loanHint')}
        />
      )}
      {terms?.kind === 'pawn' ? (
        <>
          <FigureCard
            product="gold_pawn"
            label={t('financing.terms.netCash')}
            amount={terms.netCash}
          />
          <TermsDetails terms={terms} />
        </>
      ) : (
        simulation.isUpdating && <Skeleton height={108} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ useAll: { paddingHorizontal: spacing.md } });
