import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api, type Schemas } from '../../../services/api';
import { createIdentitySchema, getIdentityFieldProps } from '../../auth';
import {
  Button,
  Column,
  FormDateField,
  FormTextField,
  Introduction,
  Screen,
  SectionHeader,
  Text,
  type ScreenHeaderProps,
} from '../../common';

function createSchema(t: TFunction) {
  const { phone, nationalId, birthDate, accountNumber, cardLastDigits } =
    createIdentitySchema(t).shape;
  const optionalText = z.string().transform((text) => text.trim() || null);
  return z.object({
    registeredPhone: phone,
    nationalId,
    birthDate,
    accountNumber: optionalText.pipe(accountNumber.nullable()),
    cardLastDigits: optionalText.pipe(cardLastDigits.nullable()),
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
  const fieldProps = getIdentityFieldProps(t);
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
    <Button
      label={t('common.continue')}
      needsConnection
      isLoading={check.isPending}
      onPress={handleSubmit((values) => check.mutate({ ...values, verificationToken }))}
    />
  );
  return (
    <Screen {...header} error={check.error} footer={footer}>
      <Introduction
        title={t('access.reset.identityHeading')}
        text={t('access.reset.identityText')}
      />
      <FormTextField control={control} {...fieldProps.nationalId} />
      <FormDateField control={control} {...fieldProps.birthDate} />
      <FormTextField
        control={control}
        {...fieldProps.phone}
        name="registeredPhone"
        label={t('access.recovery.registeredPhone')}
        hint={t('access.recovery.registeredPhoneHint')}
      />
      <Column gap="xs">
        <SectionHeader title={t('access.recovery.cardTitle')} />
        <Text color="textSecondary">{t('access.recovery.cardText')}</Text>
      </Column>
      <FormTextField control={control} {...fieldProps.accountNumber} />
      <FormTextField control={control} {...fieldProps.cardLastDigits} />
    </Screen>
  );
}
