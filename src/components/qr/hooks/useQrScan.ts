import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { api, queryClient } from '../../../services/api';
import { usePaymentFlow } from '../../payment';
import { getMerchantQueryOptions } from './useQrMerchant';

// The camera still points at a code just dismissed, so that code is ignored for a moment.
const RESCAN_DELAY_MILLISECONDS = 2_000;

export function useQrScan() {
  const navigation = useAppNavigation();
  const flow = usePaymentFlow();
  // A ref, because the camera reports a code many times before the next render.
  const scan = useRef({ payload: '', isHandling: false, endedAt: 0 });

  const decoding = useMutation({
    mutationFn: (payload: string) =>
      queryClient.fetchQuery({
        ...getMerchantQueryOptions(payload),
        staleTime: 0,
        networkMode: 'always',
      }),
  });

  const { reset: resetDecoding } = decoding;
  const { closePayment } = flow;
  const resumeScanning = useCallback(() => {
    scan.current = { ...scan.current, isHandling: false, endedAt: Date.now() };
    resetDecoding();
    closePayment();
  }, [resetDecoding, closePayment]);
  useFocusEffect(resumeScanning);

  const handleScan = (payload: string) => {
    const { isHandling, endedAt, payload: previousPayload } = scan.current;
    const isJustDismissed =
      payload === previousPayload && Date.now() - endedAt < RESCAN_DELAY_MILLISECONDS;
    if (isHandling || isJustDismissed) {
      return;
    }
    scan.current = { payload, isHandling: true, endedAt };
    decoding.mutate(payload, {
      onSuccess(merchant) {
        if (merchant.amount === null || merchant.tipMode === 'prompt') {
          navigation.navigate('QrAmount', { payload });
        } else {
          flow.startPayment(() => api.post('/qr/quotes', { body: { payload } }));
        }
      },
    });
  };

  return {
    handleScan,
    resumeScanning,
    flow: { ...flow, closePayment: resumeScanning },
    isChecking: decoding.isPending || flow.isQuoting,
    error: decoding.error ?? flow.quoteError,
  };
}
