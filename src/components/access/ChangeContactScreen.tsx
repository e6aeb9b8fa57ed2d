import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../navigation/types';
import { api, hasErrorCode, invalidatePath } from '../../services/api';
import { formatPhoneNumber } from '../../utils/formatNumbers';
import {
  createIdentitySchema,
  getIdentityFieldProps,
  VerificationSteps,
  type Verification,
} from '../auth';
import { Button, FormTextField, Introduction, PinSheet, Screen, showToast } from '../common';
import { SecurityCapNotice } from './components/SecurityCapNotice';

const CONTACT_FORMATTERS = { phone: formatPhoneNumber, email: String };

const isPinError = (error: unknown) => hasErrorCode(error, 'PIN_INCORRECT', 'PIN_LOCKED');

export function ChangeContactScreen({ navigation, route }: RootScreenProps<'ChangeContact'>) {
  const { t } = useTranslation();
  const { contact } = route.params;
  const [valueAwaitingPin, setValueAwaitingPin] = useState<string | null>(null);
  const [verification, setVerification] = useState<Verification | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { value: '' },
    resolver: zodResolver(z.object({ value: createIdentitySchema(t).shape[contact] })),
  });

  const start = useMutation({
    mutationFn: (pin: string) =>
      api.post('/contact-changes', { body: { pin, [contact]: valueAwaitingPin } }),
    onSuccess: setVerification,
    onSettled: (_, error) => !isPinError(error) && setValueAwaitingPin(null),
  });
  const complete = useMutation({
    mutationFn: (verificationToken: string) =>
      api.post('/contact-changes/complete', { body: { verificationToken } }),
    onSuccess() {
      showToast(t(`access.contact.${contact}.done`));
      navigation.goBack();
    },
    onSettled: () => invalidatePath('/profile'),
  });

  const handleContinue = handleSubmit(({ value }) => {
    start.reset();
    complete.reset();
    setValueAwaitingPin(value);
  });
  const handleVerificationChange = (newVerification: Verification) => {
    const isVerified = newVerification.step === 'verified';
    setVerification(isVerified ? null : newVerification);
    if (isVerified) {
      complete.mutate(newVerification.token);
    }
  };

  const title = t(`access.contact.${contact}.title`);
  if (verification) {
    return (
      <VerificationSteps
        header={{ title, onBack: () => setVerification(null) }}
        verification={verification}
        onChange={handleVerificationChange}
      />
    );
  }
  return (
    <Screen
      title={title}
      error={complete.error ?? (isPinError(start.error) ? null : start.error)}
      footer={
        <Button
          label={t('common.continue')}
          needsConnection
          isLoading={complete.isPending}
          onPress={handleContinue}
        />
      }
    >
      <Introduction
        title={t(`access.contact.${contact}.heading`)}
        text={t('access.contact.text')}
      />
      <FormTextField
        control={control}
        {...getIdentityFieldProps(t)[contact]}
        name="value"
        onSubmitEditing={() => handleContinue()}
      />
      <SecurityCapNotice />
      {valueAwaitingPin && (
        <PinSheet
          subtitle={t('access.contact.pinText', {
            contact: CONTACT_FORMATTERS[contact](valueAwaitingPin),
          })}
          error={start.error}
          isBusy={start.isPending}
          onComplete={start.mutate}
          onClose={() => setValueAwaitingPin(null)}
        />
      )}
    </Screen>
  );
}
