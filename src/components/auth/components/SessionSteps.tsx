import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { api } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { startSession } from '../../../services/session';
import { AccountPinPad, NewPinPage, PinPage, Screen, StateMessage } from '../../common';
import type { Verification } from './types';
import { VerificationSteps } from './VerificationSteps';

interface SessionStepsProps {
  title: string;
  /** Whether the verification began with the account's details, and so may set a first PIN. */
  isActivation?: boolean;
  verification: Verification;
  /** Null returns to the first step. */
  onChange: (verification: Verification | null) => void;
}

/** Steps two and three of activation and sign-in: the codes, then the PIN. */
export function SessionSteps({ title, isActivation, verification, onChange }: SessionStepsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceName } = useDevice().environment;
  const isActivated = verification.customerState === 'activated';
  const signIn = useMutation({
    mutationFn: async (pin: string) => {
      const body = { verificationToken: verification.token, pin, deviceName };
      const { accessToken } = await api.post(isActivated ? '/sessions' : '/activations/complete', {
        body,
      });
      await startSession({ accessToken, scope: 'banking' });
    },
  });

  const isVerified = verification.step === 'verified';
  const header = {
    title,
    onBack: () => onChange(null),
    step: { number: isVerified ? 3 : 2, count: 3 },
  };
  const padProps = { error: signIn.error, isBusy: signIn.isPending, onComplete: signIn.mutate };
  if (!isVerified) {
    return <VerificationSteps verification={verification} onChange={onChange} header={header} />;
  }
  if (isActivated) {
    return (
      <Screen {...header}>
        <PinPage
          title={t('common.pin.enter')}
          text={t(isActivation ? 'auth.alreadyActivated' : 'auth.signIn.pinText')}
        >
          <AccountPinPad {...padProps} />
        </PinPage>
      </Screen>
    );
  }
  return (
    <Screen {...header}>
      {isActivation ? (
        <NewPinPage {...padProps} />
      ) : (
        <StateMessage
          icon="account-question-outline"
          title={t('auth.signIn.notActivatedTitle')}
          text={t('auth.signIn.notActivatedText')}
          action={{
            label: t('auth.activate'),
            variant: 'primary',
            onPress: () => navigation.replace('Activation'),
          }}
        />
      )}
    </Screen>
  );
}
