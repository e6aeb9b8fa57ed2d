import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { api, queryClient } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { usePaymentFlow } from '../../payment';
import { getMerchantQueryOptions } from './useQrMerchant';

// The camera still points at a code just dismissed, so that code is ignored for a moment.
const RESCAN_DELAY_MILLISECONDS = 2_000;
const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

export function useQrScan() {
  const navigation = useAppNavigation();
  const { files } = useDevice();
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

  const imageReading = useMutation({
    async mutationFn() {
      const file = await files.pickPhoto();
      if (!file) {
        return null;
      }
      const body = new FormData();
      await files.appendFile(body, 'file', file);
      return api.post('/qr/images', { body, timeout: UPLOAD_TIMEOUT_MILLISECONDS });
    },
  });

  const { reset: resetDecoding } = decoding;
  const { reset: resetImageReading } = imageReading;
  const { closePayment } = flow;
  const resumeScanning = useCallback(() => {
    scan.current = { ...scan.current, isHandling: false, endedAt: Date.now() };
    resetDecoding();
    resetImageReading();
    closePayment();
  }, [resetDecoding, resetImageReading, closePayment]);
  // An open confirmation survives a visit to another screen, such as Forgot PIN.
  const isConfirming = !!flow.order;
  useEffect(
    () => (isConfirming ? undefined : navigation.addListener('focus', resumeScanning)),
    [isConfirming, navigation, resumeScanning]
  );

  const openCode = (payload: string) => {
    scan.current = { ...scan.current, payload, isHandling: true };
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

  const handleScan = (payload: string) => {
    const { isHandling, endedAt, payload: previousPayload } = scan.current;
    const isJustDismissed =
      payload === previousPayload && Date.now() - endedAt < RESCAN_DELAY_MILLISECONDS;
    if (!isHandling && !isJustDismissed) {
      openCode(payload);
    }
  };

  const chooseImage = () => {
    scan.current.isHandling = true;
    imageReading.mutate(undefined, {
      onSuccess: (image) => (image ? openCode(image.payload) : resumeScanning()),
    });
  };

  return {
    handleScan,
    chooseImage,
    resumeScanning,
    flow: { ...flow, closePayment: resumeScanning },
    isChecking: imageReading.isPending || decoding.isPending || flow.isQuoting,
    error: imageReading.error ?? decoding.error ?? flow.quoteError,
  };
}
