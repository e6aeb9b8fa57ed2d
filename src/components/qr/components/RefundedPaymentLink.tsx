import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Transaction } from '../../../services/api';
import { Button } from '../../common';

export function RefundedPaymentLink({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { details, relatedTransactionId } = transaction;
  return details.kind === 'qr_refund' && relatedTransactionId ? (
    <Button
      variant="secondary"
      icon="receipt-text-outline"
      label={t('qr.refund.openPayment')}
      onPress={() => navigation.push('Receipt', { transactionId: relatedTransactionId })}
    />
  ) : null;
}
