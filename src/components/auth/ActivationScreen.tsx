import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../services/api';
import { Button, FormDateField, FormTextField, Introduction, Screen } from '../common';
import { SessionSteps } from './components/SessionSteps';
import type { Verification } from './components/types';
import { useDeviceIdentity } from './hooks/useDeviceIdentity';
import { createIdentitySchema, getIdentityFieldProps } from './utils/identityFields';

export function ActivationScreen() {
  const { t } = useTranslation();
  const fieldProps = getIdentityFieldProps(t);
  const deviceIdentity = useDeviceIdentity();
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { accountNumber: '', cardLastDigits: '', birthDate: '' },
    resolver: zodResolver(
      createIdentitySchema(t).pick({ accountNumber: true, cardLastDigits: true, birthDate: true })
    ),
  });
  const start = useMutation({
    mutationFn: (body: Schemas['ActivationRequest']) => api.post('/activations', { body }),
    onSuccess: setVerification,
  });
  const handleContinue = handleSubmit((values) => start.mutate({ ...values, ...deviceIdentity }));

  const title = t('auth.activation.title');
  if (verification) {
    return (
      <SessionSteps
        title={title}
        origin="activation"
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
          label={t('common.continue')}
          needsConnection
          isLoading={start.isPending}
          onPress={handleContinue}
        />
      }
    >
      <Introduction title={t('auth.activation.heading')} text={t('auth.activation.text')} />
      <FormTextField control={control} {...fieldProps.accountNumber} />
      <FormTextField control={control} {...fieldProps.cardLastDigits} />
      <FormDateField
        control={control}
        {...fieldProps.birthDate}
        onSubmitEditing={() => handleContinue()}
      />
    </Screen>
  );
}
