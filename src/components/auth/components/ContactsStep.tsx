import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../../services/api';
import { createEmailField, createPhoneField } from '../../../utils/formFields';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Introduction,
  Notice,
  Screen,
  type ScreenHeaderProps,
} from '../../common';
import { useDeviceIdentity } from '../hooks/useDeviceIdentity';
import type { Verification } from './types';

interface ContactsStepProps {
  path: '/onboarding/verifications' | '/recoveries';
  header: ScreenHeaderProps;
  heading: string;
  text: string;
  notice: string;
  onStart: (verification: Verification) => void;
  /** The later steps. They replace the form, which keeps its values for a return to it. */
  children: ReactNode;
}

/** Starts a verification of a phone number and an e-mail address. */
export function ContactsStep({
  path,
  header,
  heading,
  text,
  notice,
  onStart,
  children,
}: ContactsStepProps) {
  const { t } = useTranslation();
  const deviceIdentity = useDeviceIdentity();
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '', email: '' },
    resolver: zodResolver(z.object({ phone: createPhoneField(t), email: createEmailField(t) })),
  });
  const start = useMutation({
    mutationFn: (contacts: { phone: string; email: string }) =>
      api.post(path, { body: { ...contacts, ...deviceIdentity } }),
    onSuccess: onStart,
  });
  const handleSend = handleSubmit((contacts) => start.mutate(contacts));
  return (
    children ?? (
      <Screen
        {...header}
        footer={
          <Button
            label={t('auth.sendCode')}
            needsConnection
            isLoading={start.isPending}
            onPress={handleSend}
          />
        }
      >
        <Introduction title={heading} text={text} />
        <FormTextField
          control={control}
          name="phone"
          label={t('auth.phone')}
          placeholder="0812 3456 7890"
          inputMode="tel"
          autoComplete="tel"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          maxLength={254}
          onSubmitEditing={() => handleSend()}
        />
        {start.error ? <ErrorNotice error={start.error} /> : <Notice text={notice} />}
      </Screen>
    )
  );
}
