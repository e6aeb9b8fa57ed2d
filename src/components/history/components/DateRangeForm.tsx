import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toBankTime } from '../../../utils/formatDates';
import { createDateField } from '../../../utils/formFields';
import { Button, FormDateField, Screen, Text } from '../../common';
import type { DateRange } from '../utils/periods';

const TYPED_DATE_FORMAT = 'DD/MM/YYYY';

interface DateRangeFormProps {
  range: DateRange;
  onSubmit: (range: DateRange) => void;
  onCancel: () => void;
}

export function DateRangeForm({ range, onSubmit, onCancel }: DateRangeFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      fromDate: range.fromDate ? toBankTime(range.fromDate).format(TYPED_DATE_FORMAT) : '',
      toDate: toBankTime(range.toDate).format(TYPED_DATE_FORMAT),
    },
    resolver: zodResolver(
      z
        .object({ fromDate: createDateField(t), toDate: createDateField(t) })
        .refine(({ fromDate, toDate }) => fromDate <= toDate, {
          path: ['toDate'],
          message: t('history.range.reversed'),
        })
    ),
  });
  return (
    <Screen
      title={t('history.periods.custom')}
      kind="close"
      onBack={onCancel}
      footer={<Button label={t('history.range.apply')} onPress={handleSubmit(onSubmit)} />}
    >
      <Text color="textSecondary">{t('history.range.text')}</Text>
      <FormDateField control={control} name="fromDate" label={t('history.range.from')} />
      <FormDateField control={control} name="toDate" label={t('history.range.to')} />
    </Screen>
  );
}
