import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Quote } from '../../../services/api';
import type { QuoteRequest } from './usePaymentFlow';
import { usePresentOrder } from './usePresentOrder';

export function useRenewableQuote(firstQuote: Quote, requestQuote: QuoteRequest) {
  const presentOrder = usePresentOrder();
  const [quote, setQuote] = useState(firstQuote);

  // What the customer read decides, not ids or times inside the details.
  const describeTerms = (order: Quote) => {
    const { title, subtitle, rows, amountRows, warning, contract } = presentOrder(order);
    return JSON.stringify([
      order.amount,
      order.fee,
      title,
      subtitle,
      rows,
      amountRows,
      warning,
      contract,
    ]);
  };

  const renewal = useMutation({
    mutationFn: async (): Promise<'changed' | 'unchanged'> => {
      const newQuote = await requestQuote();
      setQuote(newQuote);
      return describeTerms(newQuote) === describeTerms(quote) ? 'unchanged' : 'changed';
    },
  });
  return { quote, renewal };
}
