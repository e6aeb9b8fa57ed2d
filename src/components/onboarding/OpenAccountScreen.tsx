import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactsStep, SessionSteps, type Verification } from '../auth';
import { STEP_COUNT } from './components/ApplicationSteps';

export function OpenAccountScreen() {
  const { t } = useTranslation();
  const [verification, setVerification] = useState<Verification | null>(null);
  const header = { title: t('onboarding.title'), step: { number: 1, count: STEP_COUNT } };
  return (
    <ContactsStep
      path="/onboarding/verifications"
      header={header}
      heading={t('onboarding.contacts.heading')}
      text={t('onboarding.contacts.text')}
      notice={t('onboarding.contacts.resume')}
      onStart={setVerification}
    >
      {verification && (
        <SessionSteps
          {...header}
          origin="openAccount"
          verification={verification}
          onChange={setVerification}
        />
      )}
    </ContactsStep>
  );
}
