import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, invalidatePath, type Schemas } from '../../../services/api';
import { formatDate, formatMonth } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Button, DetailList, Notice, PinPrompt, Sheet, showToast } from '../../common';

export interface PlanDraft {
  terms: Omit<Schemas['HajjPlanRequest'], 'pin'>;
  preview: Schemas['HajjPlanPreview'];
}

interface PlanAuthorizationSheetProps {
  draft: PlanDraft;
  sourceName: string;
  onClose: () => void;
  onSaved: () => void;
}

/** The schedule's terms and dates, then the PIN. */
export function PlanAuthorizationSheet({
  draft,
  sourceName,
  onClose,
  onSaved,
}: PlanAuthorizationSheetProps) {
  const { t } = useTranslation();
  const { terms, preview } = draft;
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const saving = useMutation({
    mutationFn: (pin: string) => api.put('/hajj/plan', { body: { ...terms, pin } }),
    onSuccess: async () => {
      await invalidatePath('/hajj');
      showToast(t('hajj.plan.saved'));
      onSaved();
    },
  });
  const items = [
    { label: t('hajj.plan.amount'), value: formatRupiah(terms.monthlyAmount) },
    { label: t('hajj.plan.source'), value: sourceName },
    { label: t('hajj.plan.nextRun'), value: formatDate(preview.nextRun) },
    ...(preview.projectedDate
      ? [{ label: t('hajj.plan.targetDate'), value: formatMonth(preview.projectedDate) }]
      : []),
  ];

  return (
    <Sheet
      title={isEnteringPin ? undefined : t('hajj.plan.everyMonth', { day: terms.dayOfMonth })}
      isBusy={saving.isPending}
      onClose={onClose}
    >
      {isEnteringPin ? (
        <PinPrompt
          subtitle={t('hajj.plan.authorization', {
            amount: terms.monthlyAmount,
            day: terms.dayOfMonth,
          })}
          error={saving.error}
          isBusy={saving.isPending}
          onComplete={saving.mutate}
        />
      ) : (
        <>
          <DetailList items={items} />
          <Notice text={t('hajj.plan.retryRule')} />
          <Button
            label={t('hajj.plan.save')}
            needsConnection
            onPress={() => setIsEnteringPin(true)}
          />
        </>
      )}
    </Sheet>
  );
}
