import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../services/api';
import { createIdentitySchema, getIdentityFieldProps } from '../../auth';
import {
  Button,
  FormDateField,
  FormTextField,
  Introduction,
  Screen,
  type ScreenHeaderProps,
} from '../../common';

interface PinResetIdentityStepProps {
  header: ScreenHeaderProps;
  verificationToken: string;
  onMatch: () => void;
}

export function PinResetIdentityStep({
  header,
  verificationToken,
  onMatch,
}: PinResetIdentityStepProps) {
  const { t } = useTranslation();
  const fieldProps = getIdentityFieldProps(t);
  const { control, handleSubmit } = useForm({
    defaultValues: { nationalId: '', birthDate: '' },
    resolver: zodResolver(createIdentitySchema(t).pick({ nationalId: true, birthDate: true })),
  });
  const check = useMutation({
    mutationFn: (body: Schemas['IdentityRequest']) => api.post('/pin-resets/identity', { body }),
    onSuccess: onMatch,
  });
  const handleContinue = handleSubmit((values) => check.mutate({ ...values, verificationToken }));
  return (
    <Screen
      {...header}
      error={check.error}
      footer={
        <Button
          label={t('common.continue')}
          needsConnection
          isLoading={check.isPending}
          onPress={handleContinue}
        />
      }
    >
      <Introduction
        title={t('access.reset.identityHeading')}
        text={t('access.reset.identityText')}
      />
      <FormTextField control={control} {...fieldProps.nationalId} />
      <FormDateField
        control={control}
        {...fieldProps.birthDate}
        onSubmitEditing={() => handleContinue()}
      />
    </Screen>
  );
}
