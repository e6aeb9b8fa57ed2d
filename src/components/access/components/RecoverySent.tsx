import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Button, Screen } from '../../common';
import { ResultHeading } from '../../onboarding';
import { SecurityCapNotice } from './SecurityCapNotice';

export function RecoverySent() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeFlow = () => navigation.popToTop();
  return (
    <Screen
      title={t('access.recovery.title')}
      kind="close"
      onBack={closeFlow}
      footer={<Button label={t('common.done')} onPress={closeFlow} />}
    >
      <ResultHeading
        icon="check"
        tone="success"
        title={t('access.recovery.sentTitle')}
        text={t('access.recovery.sentText')}
      />
      <SecurityCapNotice />
    </Screen>
  );
}
