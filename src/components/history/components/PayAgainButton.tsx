import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../../hooks/useAppNavigation';
import type { Transaction } from '../../../services/api';
import { Button } from '../../common';
import { usePresentOrder } from '../../payment';

/** Hidden while the payment is pending, when repeating it would risk paying twice. */
export function PayAgainButton({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { repeatLink } = usePresentOrder()(transaction);
  return repeatLink && transaction.status !== 'pending' ? (
    <Button
      variant="secondary"
      icon="repeat"
      label={t('history.payAgain')}
      needsConnection
      onPress={() => openLink(repeatLink)}
    />
  ) : null;
}
