import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../navigation/types';
import { api, invalidatePath, type Schemas } from '../../services/api';
import {
  Button,
  Card,
  DiscardGuard,
  FieldFrame,
  FormTextField,
  RadioList,
  Screen,
} from '../common';
import { ReportedTransaction } from './components/ReportedTransaction';

const REASONS = [
  'not_received',
  'wrong_amount',
  'charged_twice',
  'not_recognized',
  'other',
] as const;
const MAX_MESSAGE_LENGTH = 1000;

export function ReportProblemScreen({ navigation, route }: RootScreenProps<'ReportProblem'>) {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const { control, handleSubmit } = useForm({
    defaultValues: { message: '' },
    resolver: zodResolver(
      z
        .object({
          reason: z.enum(REASONS, t('support.reasonRequired')),
          message: z.string().trim(),
        })
        .refine(({ reason, message }) => reason !== 'other' || message, {
          path: ['message'],
          message: t('common.validation.required'),
        })
    ),
  });
  const reasonField = useController({ control, name: 'reason' });
  const hasMessage = !!useWatch({ control, name: 'message' });
  const send = useMutation({
    mutationFn: (body: Schemas['SupportCaseRequest']) => api.post('/support/cases', { body }),
    onSuccess: () => invalidatePath('/support'),
  });
  const caseId = send.data?.id;

  useEffect(() => {
    if (caseId) {
      navigation.replace('SupportCase', { caseId });
    }
  }, [caseId, navigation]);

  return (
    <Screen
      title={t('support.report')}
      error={send.error}
      footer={
        <Button
          label={t('support.send')}
          needsConnection
          isLoading={send.isPending}
          onPress={handleSubmit((values) => send.mutate({ ...values, transactionId }))}
        />
      }
    >
      <ReportedTransaction transactionId={transactionId} />
      <FieldFrame label={t('support.question')} error={reasonField.fieldState.error?.message}>
        <Card isList>
          <RadioList
            options={REASONS.map((value) => ({ value, label: t(`support.reasons.${value}`) }))}
            value={reasonField.field.value}
            onChange={reasonField.field.onChange}
          />
        </Card>
      </FieldFrame>
      <FormTextField
        control={control}
        name="message"
        label={t('support.message')}
        hint={t('support.messageHint')}
        multiline
        autoCorrect
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <DiscardGuard isActive={hasMessage && !caseId} />
    </Screen>
  );
}
