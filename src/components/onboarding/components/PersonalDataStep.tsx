import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorText } from '../../../i18n';
import { onboarding } from '../../../i18n/texts/onboarding';
import { api, hasErrorCode, type Schemas } from '../../../services/api';
import { cleanPastedText } from '../../../utils/parseInput';
import { createIdentitySchema, getIdentityFieldProps } from '../../auth';
import {
  Button,
  Card,
  CheckboxRow,
  ContractDisclosure,
  FieldFrame,
  FormDateField,
  FormTextField,
  Introduction,
  Screen,
  Text,
  type ScreenHeaderProps,
} from '../../common';
import { saveStep, type Application } from '../hooks/useApplication';
import { translateContract } from '../utils/translateContract';
import { FormChoiceField } from './FormChoiceField';

function createSchema(t: TFunction) {
  const createChoiceField = <Value extends string>(texts: Record<Value, unknown>) =>
    z.enum(Object.keys(texts) as Value[], t('onboarding.data.chooseError'));
  const { nationalId, birthDate } = createIdentitySchema(t).shape;
  const text = z.string().transform(cleanPastedText);
  return z.object({
    fullName: text.pipe(z.string().regex(/\p{L}/u, t('onboarding.data.fullNameError'))),
    nationalId,
    birthDate,
    address: text.pipe(z.string().min(10, t('onboarding.data.addressError'))),
    occupation: createChoiceField(onboarding.occupations),
    incomeBand: createChoiceField(onboarding.incomeBands),
    accountPurpose: createChoiceField(onboarding.purposes),
    isContractAccepted: z.boolean().pipe(z.literal(true, t('onboarding.data.consentError'))),
  });
}

type Schema = ReturnType<typeof createSchema>;

interface PersonalDataStepProps {
  header: ScreenHeaderProps;
  application: Application;
  onSaved: () => void;
}

export function PersonalDataStep({ header, application, onSaved }: PersonalDataStepProps) {
  const { t } = useTranslation();
  const fieldProps = getIdentityFieldProps(t);
  const savedData = application.personalData;
  const { control, formState, handleSubmit, setError } = useForm<
    z.input<Schema>,
    unknown,
    z.output<Schema>
  >({
    defaultValues: {
      fullName: '',
      nationalId: '',
      address: '',
      ...savedData,
      birthDate: savedData ? moment(savedData.birthDate).format('DD/MM/YYYY') : '',
      isContractAccepted: !!savedData,
    },
    resolver: zodResolver(createSchema(t)),
  });
  const save = useMutation({
    mutationFn: (body: Schemas['ApplicantDataRequest']) =>
      saveStep(api.put('/onboarding/application/personal-data', { body })),
    onSuccess: onSaved,
    onError(error) {
      if (hasErrorCode(error, 'APPLICANT_TOO_YOUNG')) {
        setError('birthDate', { message: getErrorText(error) }, { shouldFocus: true });
      }
    },
  });

  // The form is taller than the screen, so a marked field can be out of view.
  const invalidFieldCount = Object.keys(formState.errors).length;
  const footer = (
    <>
      {invalidFieldCount > 0 && (
        <Text variant="caption" color="error" align="center">
          {t('onboarding.data.invalidFields', { invalidFieldCount })}
        </Text>
      )}
      <Button
        label={t('common.continue')}
        needsConnection
        isLoading={save.isPending}
        onPress={handleSubmit((values) => save.mutate(values))}
      />
    </>
  );
  return (
    <Screen
      {...header}
      error={hasErrorCode(save.error, 'APPLICANT_TOO_YOUNG') ? null : save.error}
      footer={footer}
    >
      <Introduction title={t('onboarding.data.heading')} text={t('onboarding.data.text')} />
      <FormTextField
        control={control}
        name="fullName"
        label={t('onboarding.data.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField control={control} {...fieldProps.nationalId} />
      <FormDateField control={control} {...fieldProps.birthDate} />
      <FormTextField
        control={control}
        name="address"
        label={t('onboarding.data.address')}
        autoComplete="street-address"
        multiline
        maxLength={300}
      />
      <FormChoiceField
        control={control}
        name="occupation"
        label={t('onboarding.data.occupation')}
        labels={t('onboarding.occupations', { returnObjects: true })}
      />
      <FormChoiceField
        control={control}
        name="incomeBand"
        label={t('onboarding.data.incomeBand')}
        labels={t('onboarding.incomeBands', { returnObjects: true })}
      />
      <FormChoiceField
        control={control}
        name="accountPurpose"
        label={t('onboarding.data.accountPurpose')}
        labels={t('onboarding.purposes', { returnObjects: true })}
      />
      <Card gap="md">
        <Text color="textSecondary">{t('onboarding.data.contractSummary')}</Text>
        <ContractDisclosure contract={translateContract(application.contract)} />
        <Controller
          control={control}
          name="isContractAccepted"
          render={({ field, fieldState }) => (
            <FieldFrame error={fieldState.error?.message}>
              <CheckboxRow
                label={t('onboarding.data.consent')}
                isOn={field.value}
                onChange={field.onChange}
              />
            </FieldFrame>
          )}
        />
      </Card>
    </Screen>
  );
}
