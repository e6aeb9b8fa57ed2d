import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../../services/api';
import { createEmailField } from '../../../utils/formFields';
import { Button, ErrorNotice, FormTextField, Introduction, Screen } from '../../common';
import type { VerificationStepProps } from './types';

export function EmailStep({ verification, onChange, header }: VerificationStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(z.object({ email: createEmailField(t) })),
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
      footer={<Button label={t('auth.sendCode')} isLoading={send.isPending} onPress={handleSend} />}
    >
      <Introduction title={t('auth.email.title')} text={t('auth.email.text')} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={() => handleSend()}
      />
      <ErrorNotice error={send.error} />
    </Screen>
  );
}
