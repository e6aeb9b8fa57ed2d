import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { api, invalidatePath } from '../../services/api';
import { Button, Card, ConfirmSheet, FormTextField, QueryView, Screen } from '../common';
import { RecipientRow } from './components/RecipientRow';
import { useBeneficiaries } from './hooks/useRecipients';
import { MAX_LABEL_LENGTH, type Beneficiary } from './utils/recipients';

export function BeneficiaryScreen({ route }: RootScreenProps<'Beneficiary'>) {
  const { t } = useTranslation();
  const query = useBeneficiaries();
  const beneficiary = query.data?.saved.find((item) => item.id === route.params.beneficiaryId);
  return beneficiary ? (
    <BeneficiaryForm beneficiary={beneficiary} />
  ) : (
    <Screen title={t('transfer.beneficiaries.detailTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function BeneficiaryForm({ beneficiary }: { beneficiary: Beneficiary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { nickname: beneficiary.nickname ?? '' },
  });
  const path = { id: beneficiary.id };
  const onSuccess = () => {
    navigation.popTo('Beneficiaries');
    return invalidatePath('/beneficiaries');
  };
  const update = useMutation({
    mutationFn: (body: { nickname: string }) => api.put('/beneficiaries/{id}', { path, body }),
    onSuccess,
  });
  const removal = useMutation({
    mutationFn: () => api.delete('/beneficiaries/{id}', { path }),
    onSuccess,
  });

  return (
    <Screen
      title={t('transfer.beneficiaries.detailTitle')}
      error={update.error}
      footer={
        <Button
          label={t('common.save')}
          needsConnection
          isLoading={update.isPending}
          onPress={handleSubmit((values) => update.mutate(values))}
        />
      }
    >
      <Card isList>
        <RecipientRow recipient={{ ...beneficiary, nickname: null }} />
      </Card>
      <FormTextField
        control={control}
        name="nickname"
        label={t('transfer.beneficiaries.nickname')}
        hint={t('transfer.beneficiaries.nicknameHint')}
        maxLength={MAX_LABEL_LENGTH}
      />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('transfer.beneficiaries.remove')}
        needsConnection
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('transfer.beneficiaries.removeTitle', {
            name: beneficiary.nickname ?? beneficiary.name,
          })}
          text={t('transfer.beneficiaries.removeText')}
          action={{
            variant: 'destructive',
            label: t('transfer.beneficiaries.removeAction'),
            isLoading: removal.isPending,
            onPress: removal.mutate,
          }}
          error={removal.error}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
