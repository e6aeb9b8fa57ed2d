import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ListRow } from '../../common';

export function SignedTermsRow({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="scale-balance"
      tone="textMuted"
      title={t('financing.contracts.signedTerms')}
      onPress={() => navigation.navigate('FinancingApplication', { applicationId })}
    />
  );
}
