import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api, type Schemas } from '../../../services/api';
import { createRupiahField } from '../../../utils/formFields';
import { usePaymentFlow } from '../../payment';
import { useInstitutions } from './useInstitutions';

type Recipient = Omit<Schemas['GivingQuoteRequest'], 'amount'>;

export type GiftForm = ReturnType<typeof useGiftForm>;

export function useGiftForm(recipient: Recipient) {
  const { t } = useTranslation();
  const flow = usePaymentFlow();
  const minimum = useInstitutions().data?.minAmount;
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createRupiahField(t, { minimum }) })),
  });
  const submitGift = handleSubmit(({ amount }) =>
    flow.startPayment(() => api.post('/giving/quotes', { body: { ...recipient, amount } }))
  );
  return { control, flow, submitGift };
}
