import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { api } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { startSession, unlockApp, useSession } from '../../../services/session';
import {
  LostContactLink,
  NotActivatedMessage,
  VerificationSteps,
  type Verification,
} from '../../auth';
import { NewPinPage, Screen, showToast } from '../../common';
import { PinResetIdentityStep } from './PinResetIdentityStep';

export const PIN_RESET_STEP_COUNT = 4;

interface PinResetStepsProps {
  verification: Verification;
  /** Null returns to the first step. */
  onChange: (verification: Verification | null) => void;
}

export function PinResetSteps({ verification, onChange }: PinResetStepsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceName } = useDevice().environment;
  const [hasIdentity, setHasIdentity] = useState(false);
  const verificationToken = verification.token;
  const reset = useMutation({
    async mutationFn(pin: string) {
      if (useSession.getState().session) {
        await api.post('/pin/reset', { body: { verificationToken, pin } });
        navigation.goBack();
        unlockApp();
      } else {
        const { accessToken } = await api.post('/pin-resets/complete', {
          body: { verificationToken, pin, deviceName },
        });
        await startSession({ accessToken, scope: 'banking' });
      }
      showToast(t('access.reset.done'));
    },
  });

  const createHeader = (number: number) => ({
    title: t('access.forgotPin'),
    onBack: () => onChange(null),
    step: { number, count: PIN_RESET_STEP_COUNT },
  });
  if (verification.step !== 'verified') {
    return (
      <VerificationSteps
        header={createHeader(2)}
        verification={verification}
        onChange={onChange}
        extraAction={<LostContactLink />}
      />
    );
  }
  if (verification.customerState !== 'activated') {
    return (
      <Screen {...createHeader(2)}>
        <NotActivatedMessage />
      </Screen>
    );
  }
  if (!hasIdentity) {
    return (
      <PinResetIdentityStep
        header={createHeader(3)}
        verificationToken={verificationToken}
        onMatch={() => setHasIdentity(true)}
      />
    );
  }
  return (
    <Screen {...createHeader(4)}>
      <NewPinPage
        title={t('access.newPin')}
        error={reset.error}
        isBusy={reset.isPending}
        onComplete={reset.mutate}
      />
    </Screen>
  );
}
