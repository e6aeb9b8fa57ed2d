import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { hasErrorCode } from '../../../services/api';
import { hasPassed } from '../../../services/clock';
import {
  Button,
  ErrorNotice,
  Notice,
  PinPrompt,
  QueryView,
  Sheet,
  SkeletonRows,
} from '../../common';
import type { PaymentFlow } from '../hooks/usePaymentFlow';
import { usePinLock } from '../hooks/usePinLock';
import { usePresentOrder } from '../hooks/usePresentOrder';
import { useRenewableQuote } from '../hooks/useRenewableQuote';
import { useSubmitPayment } from '../hooks/useSubmitPayment';
import { AccountChoice, canAccountPay } from './AccountChoice';
import { AddMoneyLink } from './AddMoneyLink';
import { PinLockNotice } from './PinLockNotice';
import { QuoteSummary } from './QuoteSummary';

interface PaymentSheetProps {
  flow: PaymentFlow;
  /** Fixes the account, where the order already names it. */
  accountId?: string;
}

/** Confirmation, then the PIN, then the receipt or "Processing", for every payment type. */
export function PaymentSheet({ flow, accountId }: PaymentSheetProps) {
  return (
    flow.order && (
      <OpenPaymentSheet
        key={flow.order.quote.id}
        order={flow.order}
        fixedAccountId={accountId}
        onClose={flow.closePayment}
      />
    )
  );
}

interface OpenPaymentSheetProps {
  order: NonNullable<PaymentFlow['order']>;
  fixedAccountId: string | undefined;
  onClose: () => void;
}

function OpenPaymentSheet({ order, fixedAccountId, onClose }: OpenPaymentSheetProps) {
  const { t } = useTranslation();
  const { quote, renewal } = useRenewableQuote(order.quote, order.requestQuote);
  const { title, actionLabel } = usePresentOrder()(quote);
  const submission = useSubmitPayment(onClose);
  const isPinLocked = usePinLock() !== null;
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const [chosenAccountId, setChosenAccountId] = useState<string>();

  const accountsQuery = useAccounts();
  const accounts = (accountsQuery.data?.items ?? []).filter((item) =>
    fixedAccountId ? item.id === fixedAccountId : quote.accountTypes.includes(item.type)
  );
  const account =
    accounts.find((item) => item.id === chosenAccountId) ??
    accounts.find((item) => canAccountPay(item, quote)) ??
    accounts[0];

  const handleConfirm = () => {
    submission.reset();
    if (hasPassed(quote.expiresAt)) {
      renewal.mutate(undefined, {
        onSuccess: (result) => setIsEnteringPin(result === 'unchanged'),
      });
    } else {
      renewal.reset();
      setIsEnteringPin(true);
    }
  };

  const handleRefusal = (error: unknown) => {
    setIsEnteringPin(hasErrorCode(error, 'PIN_INCORRECT', 'PIN_LOCKED'));
    if (hasErrorCode(error, 'QUOTE_EXPIRED')) {
      submission.reset();
      renewal.mutate();
    }
  };

  const renewalNotice = renewal.data && (
    <Notice
      tone={renewal.data === 'changed' ? 'warning' : 'accent'}
      text={t(`payment.renewal.${renewal.data}`)}
    />
  );
  const isBalanceShort =
    account?.type === 'savings' && account.status === 'active' && !canAccountPay(account, quote);
  const isCredit = quote.direction === 'credit';
  const confirmLabel =
    actionLabel ?? t(isCredit ? 'payment.receive' : 'payment.pay', { total: quote.total });

  return (
    <Sheet isBusy={submission.isPending} onClose={onClose}>
      {isEnteringPin && account ? (
        <>
          {renewalNotice}
          <PinPrompt
            subtitle={t(isCredit ? 'payment.creditSummary' : 'payment.debitSummary', {
              total: quote.total,
              title,
            })}
            error={submission.error}
            isBusy={submission.isPending}
            onComplete={(pin) =>
              submission.mutate(
                { quoteId: quote.id, accountId: account.id, title, total: quote.total, pin },
                { onError: handleRefusal }
              )
            }
          />
        </>
      ) : (
        <>
          <QuoteSummary quote={quote} onExpire={renewal.mutate} />
          {renewalNotice}
          <QueryView query={accountsQuery} skeleton={<SkeletonRows rowCount={1} />}>
            {() =>
              account ? (
                <AccountChoice
                  quote={quote}
                  accounts={accounts}
                  account={account}
                  onChange={setChosenAccountId}
                />
              ) : (
                <Notice tone="error" text={t('payment.errors.ACCOUNT_NOT_ALLOWED')} />
              )
            }
          </QueryView>
          {isBalanceShort && <AddMoneyLink />}
          <PinLockNotice />
          <ErrorNotice error={renewal.error ?? submission.error} />
          <Button
            label={renewal.isPending ? t('payment.renewal.pending') : confirmLabel}
            needsConnection
            isLoading={renewal.isPending}
            isDisabled={isPinLocked || !account || !canAccountPay(account, quote)}
            onPress={handleConfirm}
          />
        </>
      )}
    </Sheet>
  );
}
