import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { startSession } from '../../../services/session';
import { AccountPinPad, ErrorState, NewPinPage, PinPage, Screen, SkeletonRows } from '../../common';
import { LostContactLink } from './LostContactLink';
import { NotActivatedMessage } from './NotActivatedMessage';
import type { Verification } from './types';
import { VerificationSteps } from './VerificationSteps';

interface SessionStepsProps {
  title: string;
  /** Where the verification began. Only an activation may set a first PIN. */
  origin: 'activation' | 'signIn' | 'openAccount';
  verification: Verification;
  /** Null returns to the first step. */
  onChange: (verification: Verification | null) => void;
  /** Replaces the count of three steps. */
  step?: { number: number; count: number };
}

/** The codes, then whatever the number's holder needs: the PIN, a first PIN, or the application. */
export function SessionSteps({ title, origin, verification, onChange, step }: SessionStepsProps) {
  const { t } = useTranslation();
  const { deviceName } = useDevice().environment;
  const body = { verificationToken: verification.token, deviceName };
  const isActivated = verification.customerState === 'activated';
  const signIn = useMutation({
    async mutationFn(pin: string) {
      const { accessToken } = await api.post(isActivated ? '/sessions' : '/activations/complete', {
        body: { ...body, pin },
      });
      await startSession({ accessToken, scope: 'banking' });
    },
  });
  const openApplication = useMutation({
    async mutationFn() {
      const { accessToken } = await api.post('/onboarding/sessions', { body });
      await startSession({ accessToken, scope: 'onboarding' });
    },
  });

  const isApplicant = ({ customerState }: Verification) =>
    customerState === 'applicant' || (customerState === 'unknown' && origin === 'openAccount');
  const handleChange = (newVerification: Verification) => {
    onChange(newVerification);
    if (isApplicant(newVerification)) {
      openApplication.mutate();
    }
  };

  const isVerified = verification.step === 'verified';
  const header = {
    title,
    onBack: () => onChange(null),
    step: step && !isActivated ? step : { number: isVerified ? 3 : 2, count: 3 },
  };
  const padProps = { error: signIn.error, isBusy: signIn.isPending, onComplete: signIn.mutate };
  if (!isVerified) {
    return (
      <VerificationSteps
        verification={verification}
        onChange={handleChange}
        header={header}
        extraAction={origin !== 'openAccount' && <LostContactLink />}
      />
    );
  }
  if (isApplicant(verification)) {
    return (
      <Screen {...header}>
        {openApplication.error ? (
          <ErrorState error={openApplication.error} onRetry={openApplication.mutate} />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }
  if (isActivated) {
    return (
      <Screen {...header}>
        <PinPage
          title={t('common.pin.enter')}
          text={t(origin === 'signIn' ? 'auth.signIn.pinText' : 'auth.alreadyActivated')}
        >
          <AccountPinPad {...padProps} />
        </PinPage>
      </Screen>
    );
  }
  return (
    <Screen {...header}>
      {origin === 'activation' ? <NewPinPage {...padProps} /> : <NotActivatedMessage />}
    </Screen>
  );
}
