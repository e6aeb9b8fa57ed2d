import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../navigation/types';
import { api, invalidatePath, type Schemas } from '../../services/api';
import { createParsedField } from '../../utils/formFields';
import { VerificationSteps, type Verification } from '../auth';
import { Button, Introduction, NewPinPage, Screen, TextField, useFormText } from '../common';
import {
  editCardNumberText,
  editExpiryText,
  parseCardNumber,
  parseExpiry,
} from './utils/cardInput';

const STEP_COUNT = 3;

/** A component of its own, so that the card number leaves the app's state with this step. */
function CardDetailsStep({
  onVerificationStart,
}: {
  onVerificationStart: (verification: Verification) => void;
}) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { cardNumber: '', expiry: '' },
    resolver: zodResolver(
      z.object({
        cardNumber: createParsedField(parseCardNumber, t('card.activation.numberError')),
        expiry: createParsedField(parseExpiry, t('card.activation.expiryError')),
      })
    ),
  });
  const numberField = useFormText({ control, name: 'cardNumber' });
  const expiryField = useFormText({ control, name: 'expiry' });
  const start = useMutation({
    mutationFn: (body: Schemas['CardActivationRequest']) => api.post('/card/activations', { body }),
    onSuccess: onVerificationStart,
  });
  return (
    <Screen
      title={t('card.issued.action')}
      step={{ number: 1, count: STEP_COUNT }}
      error={start.error}
      footer={
        <Button
          label={t('common.continue')}
          needsConnection
          isLoading={start.isPending}
          onPress={handleSubmit((values) => start.mutate(values))}
        />
      }
    >
      <Introduction title={t('card.activation.heading')} text={t('card.activation.text')} />
      <TextField
        {...numberField}
        onChangeText={(text) => numberField.onChangeText(editCardNumberText(text))}
        label={t('card.activation.number')}
        placeholder="0000 0000 0000 0000"
        inputMode="numeric"
        autoComplete="off"
      />
      <TextField
        {...expiryField}
        onChangeText={(text) => expiryField.onChangeText(editExpiryText(text))}
        label={t('card.activation.expiry')}
        placeholder={t('card.activation.expiryPlaceholder')}
        inputMode="numeric"
        autoComplete="off"
      />
    </Screen>
  );
}

export function CardActivationScreen({ navigation }: RootScreenProps<'CardActivation'>) {
  const { t } = useTranslation();
  const [verification, setVerification] = useState<Verification | null>(null);
  const complete = useMutation({
    mutationFn: (body: Schemas['CardActivationCompletion']) =>
      api.post('/card/activations/complete', { body }),
    async onSuccess() {
      await invalidatePath('/card');
      navigation.popTo('CardDashboard');
    },
  });
  const title = t('card.issued.action');

  if (!verification) {
    return <CardDetailsStep onVerificationStart={setVerification} />;
  }
  if (verification.step !== 'verified') {
    return (
      <VerificationSteps
        verification={verification}
        onChange={setVerification}
        header={{ title, step: { number: 2, count: STEP_COUNT } }}
      />
    );
  }
  return (
    <Screen title={title} step={{ number: 3, count: STEP_COUNT }}>
      <NewPinPage
        title={t('card.pin.create')}
        text={t('card.pin.createText')}
        error={complete.error}
        isBusy={complete.isPending}
        onComplete={(cardPin) =>
          complete.mutate({ verificationToken: verification.token, cardPin })
        }
      />
    </Screen>
  );
}
