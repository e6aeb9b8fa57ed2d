import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { api, type Schemas } from '../../../services/api';
import { VerificationSteps, type Verification } from '../../auth';
import { AccountPinPad, Button, PinPage, Screen } from '../../common';
import { EvidenceSteps, ResultHeading, type UploadRequest } from '../../onboarding';
import { RecoveryIdentityStep } from './RecoveryIdentityStep';
import { SecurityCapNotice } from './SecurityCapNotice';

export const RECOVERY_STEP_COUNT = 5;

interface RecoveryStepsProps {
  verification: Verification;
  /** Null returns to the first step. */
  onChange: (verification: Verification | null) => void;
}

export function RecoverySteps({ verification, onChange }: RecoveryStepsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [progress, setProgress] = useState<Schemas['EvidenceProgress'] | null>(null);
  const verificationToken = verification.token;
  const submit = useMutation({
    mutationFn: (pin: string | null) =>
      api.post('/recoveries/submit', { body: { verificationToken, pin } }),
  });

  const sendEvidence = async (request: UploadRequest, pose?: Schemas['Pose']) => {
    request.body.append('verificationToken', verificationToken);
    if (pose) {
      request.body.append('pose', pose);
    }
    setProgress(await api.post('/recoveries/documents', request));
  };

  const title = t('access.recovery.title');
  const createHeader = (number: number) => ({
    title,
    onBack: () => onChange(null),
    step: { number, count: RECOVERY_STEP_COUNT },
  });
  if (verification.step !== 'verified') {
    return (
      <VerificationSteps header={createHeader(1)} verification={verification} onChange={onChange} />
    );
  }
  if (!progress) {
    return (
      <RecoveryIdentityStep
        header={createHeader(2)}
        verificationToken={verificationToken}
        onMatch={setProgress}
      />
    );
  }
  if (progress.selfieCount < progress.poses.length) {
    return (
      <EvidenceSteps
        header={createHeader(progress.hasIdCard ? 4 : 3)}
        progress={progress}
        send={sendEvidence}
      />
    );
  }
  if (!submit.isSuccess) {
    return (
      <Screen {...createHeader(5)}>
        <PinPage title={t('common.pin.enter')} text={t('access.recovery.pinText')}>
          <AccountPinPad
            error={submit.error}
            isBusy={submit.isPending}
            onComplete={submit.mutate}
            cornerAction={{
              label: t('access.recovery.withoutPin'),
              onPress: () => submit.mutate(null),
            }}
          />
        </PinPage>
      </Screen>
    );
  }
  const closeFlow = () => navigation.popToTop();
  return (
    <Screen
      title={title}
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
