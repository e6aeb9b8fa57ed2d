import { queryOptions, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { api, invalidatePath, type Schemas } from '../../../services/api';
import { showToast } from '../../common';
import type { AccountAddress } from '../utils/recipients';

export function useBanks() {
  return useApiQuery('/transfers/banks', {});
}

export function useBeneficiaries() {
  return useApiQuery('/beneficiaries', {});
}

export function useSaveBeneficiary() {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (body: Schemas['BeneficiaryRequest']) => api.post('/beneficiaries', { body }),
    async onSuccess({ name }) {
      await invalidatePath('/beneficiaries');
      showToast(t('transfer.beneficiaries.savedToast', { name }));
    },
  });
}

export function getRecipientQueryOptions({ bankCode, accountNumber }: AccountAddress) {
  return queryOptions({
    queryKey: ['transferRecipient', bankCode, accountNumber],
    queryFn: () => api.post('/transfers/recipients', { body: { bankCode, accountNumber } }),
    retry: false,
  });
}
