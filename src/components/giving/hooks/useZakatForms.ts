import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { groupThousands } from '../../../utils/formatNumbers';
import { createRupiahField } from '../../../utils/formFields';

/** Four such fields add up to at most the server's largest amount. */
const MAX_FIELD_AMOUNT = 250_000_000_000;

export type WealthForm = ReturnType<typeof useWealthForm>;

function toFieldText(amount = 0): string {
  return amount ? groupThousands(amount) : '';
}

/** Follows `bankAssets` as it refreshes, except in the fields that the customer has edited. */
export function useWealthForm(bankAssets: Schemas['ZakatAssets'] | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const amount = createRupiahField(t, { minimum: 0, maximum: MAX_FIELD_AMOUNT });
  const { control, handleSubmit } = useForm({
    values: {
      savings: toFieldText(bankAssets?.savings),
      gold: toFieldText(bankAssets?.gold),
      securities: toFieldText(bankAssets?.securities),
      otherAssets: '',
      debts: '',
      isHeldForYear: true,
    },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(
      z.object({
        savings: amount,
        gold: amount,
        securities: amount,
        otherAssets: amount,
        debts: amount,
        isHeldForYear: z.boolean(),
      })
    ),
  });
  const showResult = handleSubmit(({ savings, gold, securities, otherAssets, ...declaration }) =>
    navigation.navigate('ZakatResult', {
      basis: 'wealth',
      assets: savings + gold + securities + otherAssets,
      ...declaration,
    })
  );
  return { control, showResult };
}

export function useIncomeForm() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, handleSubmit } = useForm({
    defaultValues: { salary: '', bonus: '' },
    resolver: zodResolver(
      z.object({
        salary: createRupiahField(t, { maximum: MAX_FIELD_AMOUNT }),
        bonus: createRupiahField(t, { minimum: 0, maximum: MAX_FIELD_AMOUNT }),
      })
    ),
  });
  const showResult = handleSubmit(({ salary, bonus }) =>
    navigation.navigate('ZakatResult', {
      basis: 'income',
      assets: salary + bonus,
      debts: 0,
      isHeldForYear: true,
    })
  );
  return { control, showResult };
}
