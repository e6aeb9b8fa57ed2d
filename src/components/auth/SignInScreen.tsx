import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../services/api';
import { createPhoneField } from '../../utils/formFields';
import { Button, ErrorNotice, FormTextField, Introduction, Screen } from '../common';
import { LostContactLink } from './components/LostContactLink';
import { SessionSteps } from './components/SessionSteps';
import type { Verification } from './components/types';
import { useDeviceIdentity } from './hooks/useDeviceIdentity';

export function SignInScreen() {
  const { t } = useTranslation();
  const deviceIdentity = useDeviceIdentity();
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(z.object({ phone: createPhoneField(t) })),
  });
  const start = useMutation({
    mutationFn: (phone: string) => api.post('/sign-ins', { body: { phone, ...deviceIdentity } }),
    onSuccess: setVerification,
  });
  const handleSend = handleSubmit(({ phone }) => start.mutate(phone));

  const title = t('auth.signIn.title');
  if (verification) {
    return (
      <SessionSteps
        origin="signIn"
        title={title}
        verification={verification}
        onChange={setVerification}
      />
    );
  }
  return (
    <Screen
      title={title}
      step={{ number: 1, count: 3 }}
      footer={
        <Button
          label={t('auth.sendCode')}
          needsConnection
          isLoading={start.isPending}
          onPress={handleSend}
        />
      }
    >
      <Introduction title={t('auth.signIn.heading')} text={t('auth.signIn.text')} />
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.phone')}
        placeholder="0812 3456 7890"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => handleSend()}
      />
      <ErrorNotice error={start.error} />
      <LostContactLink />
    </Screen>
  );
}
