import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../../services/api';

export function getMerchantQueryOptions(payload: string) {
  return queryOptions({
    queryKey: ['qrMerchant', payload],
    queryFn: () => api.post('/qr/decode', { body: { payload } }),
    retry: false,
  });
}

export function useQrMerchant(payload: string) {
  return useQuery(getMerchantQueryOptions(payload));
}
