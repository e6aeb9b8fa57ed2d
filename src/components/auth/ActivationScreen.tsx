import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api, type Schemas } from '../../services/api';
import { createDateField, createDigitsField } from '../../utils/formFields';
import { Button, ErrorNotice, FormDateField, FormTextField, Introduction, Screen } from '../common';
import { SessionSteps } from './components/SessionSteps';
import type { Verification } from './components/types';
import { useDeviceIdentity } from './hooks/useDeviceIdentity';

export function ActivationScreen() {
  const { t } = useTranslation();
  const deviceIdentity = useDeviceIdentity();
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { accountNumber: '', cardLastDigits: '', birthDate: '' },
    resolver: zodResolver(
      z.object({
        accountNumber: createDigitsField(t, 10),
        cardLastDigits: createDigitsField(t, 6),
        birthDate: createDateField(t),
      })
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
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('auth.activation.accountNumber')}
        placeholder={t('auth.activation.accountNumberPlaceholder')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="cardLastDigits"
        label={t('auth.activation.cardLastDigits')}
        hint={t('auth.activation.cardHint')}
        placeholder="••••••"
        inputMode="numeric"
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('auth.activation.birthDate')}
        onSubmitEditing={() => handleContinue()}
      />
      <ErrorNotice error={start.error} />
    </Screen>
  );
}
