import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import {
  Button,
  FormTextField,
  Introduction,
  Notice,
  Screen,
  type ScreenHeaderProps,
} from '../../common';
import { useDeviceIdentity } from '../hooks/useDeviceIdentity';
import type { Verification } from './types';
import { createIdentitySchema, getIdentityFieldProps } from '../utils/identityFields';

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
  const fieldProps = getIdentityFieldProps(t);
  const deviceIdentity = useDeviceIdentity();
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: '', email: '' },
    resolver: zodResolver(createIdentitySchema(t).pick({ phone: true, email: true })),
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
        <Introduction title={heading} text={text} />
        <FormTextField control={control} {...fieldProps.phone} />
        <FormTextField
          control={control}
          {...fieldProps.email}
          onSubmitEditing={() => handleSend()}
        />
        <Notice text={notice} />
      </Screen>
    )
  );
}
