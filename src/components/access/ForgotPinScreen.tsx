import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { useSession } from '../../services/session';
import {
  createIdentitySchema,
  getIdentityFieldProps,
  LostContactLink,
  useDeviceIdentity,
  type Verification,
} from '../auth';
import { Button, FormTextField, Introduction, Screen } from '../common';
import { PIN_RESET_STEP_COUNT, PinResetSteps } from './components/PinResetSteps';
import { SecurityCapNotice } from './components/SecurityCapNotice';

export function ForgotPinScreen() {
  const { t } = useTranslation();
  const fieldProps = getIdentityFieldProps(t);
  const deviceIdentity = useDeviceIdentity();
  const isSignedIn = useSession((state) => state.session !== null);
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(createIdentitySchema(t).pick({ phone: true })),
  });
  const start = useMutation({
    async mutationFn(typedPhone: string | null) {
      const phone = typedPhone ?? (await api.get('/profile')).phone;
      return api.post('/pin-resets', { body: { phone, ...deviceIdentity } });
    },
    onSuccess: setVerification,
  });
  const handleSend = isSignedIn
    ? () => start.mutate(null)
    : handleSubmit(({ phone }) => start.mutate(phone));

  if (verification) {
    return <PinResetSteps verification={verification} onChange={setVerification} />;
  }
  return (
    <Screen
      title={t('access.forgotPin')}
      step={{ number: 1, count: PIN_RESET_STEP_COUNT }}
      error={start.error}
      footer={
        <Button
          label={t('auth.sendCode')}
          needsConnection
          isLoading={start.isPending}
          onPress={handleSend}
        />
      }
    >
      <Introduction title={t('access.reset.heading')} text={t('access.reset.text')} />
      {!isSignedIn && (
        <FormTextField
          control={control}
          {...fieldProps.phone}
          onSubmitEditing={() => handleSend()}
        />
      )}
      <SecurityCapNotice />
      <LostContactLink />
    </Screen>
  );
}
