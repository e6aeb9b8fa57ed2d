import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../services/api';
import { VerificationSteps } from '../../auth';
import { AccountPinPad, PinPage, Screen } from '../../common';
import { EvidenceSteps, type UploadRequest } from '../../onboarding';
import type { RecoveryDraft } from '../hooks/useRecoveryDraft';
import { RecoveryIdentityStep } from './RecoveryIdentityStep';

export const RECOVERY_STEP_COUNT = 5;

interface RecoveryStepsProps {
  draft: RecoveryDraft;
  onChange: (draft: RecoveryDraft) => void;
  onBack: () => void;
  onSent: () => void;
}

export function RecoverySteps({ draft, onChange, onBack, onSent }: RecoveryStepsProps) {
  const { t } = useTranslation();
  const { verification, progress } = draft;
  const verificationToken = verification.token;
  const submit = useMutation({
    mutationFn: (pin: string | null) =>
      api.post('/recoveries/submit', { body: { verificationToken, pin } }),
    onSuccess: onSent,
  });

  const sendEvidence = async (request: UploadRequest, pose?: Schemas['Pose']) => {
    request.body.append('verificationToken', verificationToken);
    if (pose) {
      request.body.append('pose', pose);
    }
    onChange({ ...draft, progress: await api.post('/recoveries/documents', request) });
  };

  const createHeader = (number: number) => ({
    title: t('access.recovery.title'),
    onBack,
    step: { number, count: RECOVERY_STEP_COUNT },
  });
  if (verification.step !== 'verified') {
    return (
      <VerificationSteps
        header={createHeader(1)}
        verification={verification}
        onChange={(newVerification) => onChange({ ...draft, verification: newVerification })}
      />
    );
  }
  if (!progress) {
    return (
      <RecoveryIdentityStep
        header={createHeader(2)}
        verificationToken={verificationToken}
        onMatch={(newProgress) => onChange({ ...draft, progress: newProgress })}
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
