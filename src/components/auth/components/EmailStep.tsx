import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { Button, FormTextField, Introduction, Screen } from '../../common';
import { createIdentitySchema, getIdentityFieldProps } from '../utils/identityFields';
import type { VerificationStepProps } from './types';

export function EmailStep({ verification, onChange, header }: VerificationStepProps) {
  const { t } = useTranslation();
  const fieldProps = getIdentityFieldProps(t);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(createIdentitySchema(t).pick({ email: true })),
  });
  const send = useMutation({
    mutationFn: (email: string) =>
      api.post('/otp/send', { body: { verificationToken: verification.token, email } }),
    onSuccess: onChange,
  });
  const handleSend = handleSubmit(({ email }) => send.mutate(email));
  return (
    <Screen
      {...header}
      error={send.error}
      footer={<Button label={t('auth.sendCode')} isLoading={send.isPending} onPress={handleSend} />}
    >
      <Introduction title={t('auth.email.title')} text={t('auth.email.text')} />
      <FormTextField
        control={control}
        {...fieldProps.email}
        autoFocus
        onSubmitEditing={() => handleSend()}
      />
    </Screen>
  );
}
