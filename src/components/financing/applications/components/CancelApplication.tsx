import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, invalidatePath } from '../../../../services/api';
import { Button, ConfirmSheet } from '../../../common';

export function CancelApplication({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: () =>
      api.post('/financing/applications/{id}/cancellation', { path: { id: applicationId } }),
    onSettled: () => invalidatePath('/financing'),
  });
  return (
    <>
      <Button
        variant="destructive"
        label={t('financing.applications.cancel')}
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('financing.applications.cancelTitle')}
          text={t('financing.applications.cancelText')}
          error={cancellation.error}
          action={{
            variant: 'destructive',
            label: t('financing.applications.confirmCancel'),
            isLoading: cancellation.isPending,
            needsConnection: true,
            onPress: cancellation.mutate,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
