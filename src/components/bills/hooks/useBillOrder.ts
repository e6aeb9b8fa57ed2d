import { queryOptions, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { BillNumberParams } from '../../../navigation/params/bills';
import { api, hasErrorCode, queryClient, type Quote } from '../../../services/api';
import { getCurrentTime, hasPassed } from '../../../services/clock';
import { usePaymentFlow } from '../../payment';
import type { BillInquiry, BillSelection } from '../types';
import { refreshSavedNumbers } from './useSavedNumbers';

/** Its key is not a path, so that no live update replaces the bills under the customer's thumb. */
function getInquiryOptions({ billerId, customerNumber }: BillNumberParams) {
  return queryOptions({
    queryKey: ['billInquiry', billerId, customerNumber],
    // An inquiry also updates a saved number's next due date.
    queryFn: () =>
      api
        .post('/bills/inquiry', { body: { billerId, customerNumber } })
        .finally(() => void refreshSavedNumbers()),
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
  });
}

function postQuote(inquiry: BillInquiry, items: BillSelection[]): Promise<Quote> {
  return api.post('/bills/quotes', { body: { inquiryId: inquiry.id, items } });
}

/** Runs a number's inquiry, and pays its items. An expired inquiry is run again before any quote. */
export function useBillOrder(params: BillNumberParams) {
  const options = getInquiryOptions(params);
  const inquiryQuery = useQuery(options);
  const flow = usePaymentFlow();
  const [recheckedAt, setRecheckedAt] = useState<number>();

  const requestQuote = async (items: BillSelection[]) => {
    const inquiry = queryClient.getQueryData(options.queryKey);
    if (inquiry && !hasPassed(inquiry.expiresAt)) {
      try {
        return await postQuote(inquiry, items);
      } catch (error) {
        if (!hasErrorCode(error, 'BILL_INQUIRY_EXPIRED', 'NOT_FOUND')) {
          throw error;
        }
      }
    }
    const newInquiry = await queryClient.fetchQuery({
      ...options,
      staleTime: 0,
      networkMode: 'always',
    });
    setRecheckedAt(getCurrentTime());
    return postQuote(newInquiry, items);
  };

  const payItems = (items: BillSelection[]) => flow.startPayment(() => requestQuote(items));

  return { params, inquiryQuery, flow, recheckedAt, payItems };
}

export type BillOrder = ReturnType<typeof useBillOrder>;
