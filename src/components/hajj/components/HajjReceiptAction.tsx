import { useTranslation } from 'react-i18next';
import { useFinishFlow } from '../../../hooks/useAppNavigation';
import type { Transaction } from '../../../services/api';
import { Button } from '../../common';

export function HajjReceiptAction({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const finishFlow = useFinishFlow();
  return (
    transaction.details.kind === 'hajj_deposit' && (
      <Button
        variant="secondary"
        label={t('hajj.viewSavings')}
        onPress={() => finishFlow({ screen: 'Hajj' })}
      />
    )
  );
}
