import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../services/api';
import { useSession } from '../../services/session';
import { createPhoneField } from '../../utils/formFields';
import { LostContactLink, useDeviceIdentity, type Verification } from '../auth';
import { Button, ErrorNotice, FormTextField, Introduction, Screen } from '../common';
import { PIN_RESET_STEP_COUNT, PinResetSteps } from './components/PinResetSteps';
import { SecurityCapNotice } from './components/SecurityCapNotice';

export function ForgotPinScreen() {
  const { t } = useTranslation();
  const deviceIdentity = useDeviceIdentity();
  const isSignedIn = useSession((state) => state.session !== null);
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(z.object({ phone: createPhoneField(t) })),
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
          name="phone"
          label={t('auth.phone')}
          placeholder="0812 3456 7890"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => handleSend()}
        />
      )}
      <SecurityCapNotice />
      <ErrorNotice error={start.error} />
      <LostContactLink />
    </Screen>
  );
}
