import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api, type Schemas } from '../../../services/api';
import { createDateField, createDigitsField, createPhoneField } from '../../../utils/formFields';
import {
  Button,
  Column,
  ErrorNotice,
  FormDateField,
  FormTextField,
  Introduction,
  Screen,
  SectionHeader,
  Text,
  type ScreenHeaderProps,
} from '../../common';

function createSchema(t: TFunction) {
  const createOptionalDigitsField = (digitCount: number) =>
    z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(createDigitsField(t, digitCount).nullable());
  return z.object({
    registeredPhone: createPhoneField(t),
    nationalId: createDigitsField(t, 16),
    birthDate: createDateField(t),
    accountNumber: createOptionalDigitsField(10),
    cardLastDigits: createOptionalDigitsField(6),
  });
}

interface RecoveryIdentityStepProps {
  header: ScreenHeaderProps;
  verificationToken: string;
  onMatch: (progress: Schemas['EvidenceProgress']) => void;
}

export function RecoveryIdentityStep({
  header,
  verificationToken,
  onMatch,
}: RecoveryIdentityStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      registeredPhone: '',
      nationalId: '',
      birthDate: '',
      accountNumber: '',
      cardLastDigits: '',
    },
    resolver: zodResolver(createSchema(t)),
  });
  const check = useMutation({
    mutationFn: (body: Schemas['RecoveryIdentityRequest']) =>
      api.post('/recoveries/identity', { body }),
    onSuccess: onMatch,
  });
  const footer = (
    <>
      <ErrorNotice error={check.error} />
      <Button
        label={t('common.continue')}
        needsConnection
        isLoading={check.isPending}
        onPress={handleSubmit((values) => check.mutate({ ...values, verificationToken }))}
      />
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <Introduction
        title={t('access.reset.identityHeading')}
        text={t('access.reset.identityText')}
      />
      <FormTextField
        control={control}
        name="nationalId"
        label={t('onboarding.data.nationalId')}
        placeholder={t('onboarding.data.nationalIdPlaceholder')}
        inputMode="numeric"
      />
      <FormDateField control={control} name="birthDate" label={t('onboarding.data.birthDate')} />
      <FormTextField
        control={control}
        name="registeredPhone"
        label={t('access.recovery.registeredPhone')}
        hint={t('access.recovery.registeredPhoneHint')}
        inputMode="tel"
      />
      <Column gap="xs">
        <SectionHeader title={t('access.recovery.cardTitle')} />
        <Text color="textSecondary">{t('access.recovery.cardText')}</Text>
      </Column>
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
        inputMode="numeric"
      />
    </Screen>
  );
}
