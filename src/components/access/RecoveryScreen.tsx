import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactsStep, type Verification } from '../auth';
import { RECOVERY_STEP_COUNT, RecoverySteps } from './components/RecoverySteps';

export function RecoveryScreen() {
  const { t } = useTranslation();
  const [verification, setVerification] = useState<Verification | null>(null);
  return (
    <ContactsStep
      path="/recoveries"
      header={{
        title: t('access.recovery.title'),
        step: { number: 1, count: RECOVERY_STEP_COUNT },
      }}
      heading={t('access.recovery.heading')}
      text={t('access.recovery.text')}
      notice={t('access.recovery.needs')}
      onStart={setVerification}
    >
      {verification && <RecoverySteps verification={verification} onChange={setVerification} />}
    </ContactsStep>
  );
}
