import { useMutation } from '@tanstack/react-query';
import type { Quote } from '../../../services/api';

/** Called again when the quote expires, so it must redo everything that the price depends on. */
export type QuoteRequest = () => Promise<Quote>;

export interface PaymentFlow {
  /** Requests a quote, which `PaymentSheet` then opens. */
  startPayment: (requestQuote: QuoteRequest) => void;
  closePayment: () => void;
  isQuoting: boolean;
  quoteError: unknown;
  order: { quote: Quote; requestQuote: QuoteRequest } | undefined;
}

export function usePaymentFlow(): PaymentFlow {
  const quoting = useMutation({
    mutationFn: async (requestQuote: QuoteRequest) => ({
      quote: await requestQuote(),
      requestQuote,
    }),
  });
  return {
    startPayment: quoting.mutate,
    closePayment: quoting.reset,
    isQuoting: quoting.isPending,
    quoteError: quoting.error,
    order: quoting.data,
  };
}
