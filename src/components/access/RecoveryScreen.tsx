import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentTime } from '../../services/clock';
import { ContactsStep } from '../auth';
import { ConfirmSheet } from '../common';
import { RecoverySent } from './components/RecoverySent';
import { RECOVERY_STEP_COUNT, RecoverySteps } from './components/RecoverySteps';
import { useRecoveryDraft } from './hooks/useRecoveryDraft';

export function RecoveryScreen() {
  const { t } = useTranslation();
  const { draft, saveDraft, removeDraft } = useRecoveryDraft();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const [isSent, setIsSent] = useState(false);

  const restartRecovery = () => {
    setIsConfirmingRestart(false);
    removeDraft();
  };
  const handleBack = () =>
    draft?.verification.step === 'verified' ? setIsConfirmingRestart(true) : removeDraft();
  const handleSent = () => {
    setIsSent(true);
    removeDraft();
  };

  if (isSent) {
    return <RecoverySent />;
  }
  return (
    <>
      <ContactsStep
        path="/recoveries"
        header={{
          title: t('access.recovery.title'),
          step: { number: 1, count: RECOVERY_STEP_COUNT },
        }}
        heading={t('access.recovery.heading')}
        text={t('access.recovery.text')}
        notice={t('access.recovery.needs')}
        onStart={(verification) =>
          saveDraft({ verification, progress: null, startedAt: getCurrentTime() })
        }
      >
        {draft && (
          <RecoverySteps
            draft={draft}
            onChange={saveDraft}
            onBack={handleBack}
            onSent={handleSent}
          />
        )}
      </ContactsStep>
      {isConfirmingRestart && (
        <ConfirmSheet
          title={t('access.recovery.restart.title')}
          text={t('access.recovery.restart.text')}
          action={{
            variant: 'destructive',
            label: t('access.recovery.restart.action'),
            onPress: restartRecovery,
          }}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </>
  );
}
