import { useFormState, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, FormAmountField } from '../../../common';
import type { IncomeDocument } from '../hooks/useIncomeDocument';
import type { Submission } from '../hooks/useSubmission';
import { IncomeDocumentField } from './IncomeDocumentField';

interface IncomeFieldsProps<Values extends IncomeValues, Output> {
  control: Control<Values, unknown, Output>;
  incomeDocument: IncomeDocument;
  submission: Submission;
}

type IncomeValues = Record<'monthlyIncome' | 'incomeDocumentId', string>;

/** The fields of `createIncomeFields`, and the question before an edited form is left. */
export function IncomeFields<Values extends IncomeValues, Output>({
  control,
  incomeDocument,
  submission,
}: IncomeFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control });
  return (
    <>
      <FormAmountField
        control={control}
        name={'monthlyIncome' as FieldPath<Values>}
        label={t('financing.applications.form.income')}
      />
      <IncomeDocumentField
        control={control}
        name={'incomeDocumentId' as FieldPath<Values>}
        incomeDocument={incomeDocument}
      />
      <DiscardGuard isActive={isDirty && (submission.isIdle || submission.isError)} />
    </>
  );
}
