import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { Button, FormTextField, Introduction, Screen } from '../common';
import { LostContactLink } from './components/LostContactLink';
import { SessionSteps } from './components/SessionSteps';
import type { Verification } from './components/types';
import { useDeviceIdentity } from './hooks/useDeviceIdentity';
import { createIdentitySchema, getIdentityFieldProps } from './utils/identityFields';

export function SignInScreen() {
  const { t } = useTranslation();
  const fieldProps = getIdentityFieldProps(t);
  const deviceIdentity = useDeviceIdentity();
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '' },
    resolver: zodResolver(createIdentitySchema(t).pick({ phone: true })),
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
      <Introduction title={t('auth.signIn.heading')} text={t('auth.signIn.text')} />
      <FormTextField
        control={control}
        {...fieldProps.phone}
        autoFocus
        onSubmitEditing={() => handleSend()}
      />
      <LostContactLink />
    </Screen>
  );
}
