import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../../hooks/useAccounts';
import { api, invalidatePath } from '../../../../services/api';
import { useIsOnline } from '../../../../services/connectivity';
import { formatAccountNumber } from '../../../../utils/formatNumbers';
import { ErrorNotice, PinSheet, SwitchRow } from '../../../common';
import type { InstalmentContract } from '../../types';

const PATH = '/financing/contracts/{id}/automatic-debit';

export function AutomaticDebitRow({ contract }: { contract: InstalmentContract }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const account = useAccounts().data?.items.find(
    (item) => item.type === 'savings' && item.status !== 'closed'
  );
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const path = { id: contract.summary.id };
  const isOn = contract.debitAccountId !== null;

  const authorization = useMutation({
    mutationFn: (body: { accountId: string; pin: string }) => api.put(PATH, { path, body }),
    onSuccess: () => invalidatePath('/financing').then(() => setIsEnteringPin(false)),
  });
  const revocation = useMutation({
    mutationFn: () => api.delete(PATH, { path }),
    onSuccess: () => invalidatePath('/financing'),
  });
  const askForPin = () => {
    authorization.reset();
    setIsEnteringPin(true);
  };

  return (
    <>
      <SwitchRow
        icon="autorenew"
        title={t('financing.contracts.automaticDebit')}
        subtitle={t(`financing.contracts.${isOn ? 'automaticDebitOn' : 'automaticDebitOff'}`)}
        isOn={isOn}
        isDisabled={!isOnline || !account || revocation.isPending}
        onChange={() => (isOn ? revocation.mutate() : askForPin())}
      />
      <ErrorNotice error={revocation.error} />
      {isEnteringPin && account && (
        <PinSheet
          subtitle={t('financing.contracts.authorizeDebit', {
            amount: contract.summary.monthlyAmount,
            accountNumber: formatAccountNumber(account.number),
          })}
          error={authorization.error}
          isBusy={authorization.isPending}
          onComplete={(pin) => authorization.mutate({ accountId: account.id, pin })}
          onClose={() => setIsEnteringPin(false)}
        />
      )}
    </>
  );
}
