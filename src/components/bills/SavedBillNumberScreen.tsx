import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import {
  Button,
  Card,
  ConfirmSheet,
  FormTextField,
  ListRow,
  QueryScreen,
  Screen,
  SwitchRow,
} from '../common';
import { useBiller } from './hooks/useBillers';
import { findSavedNumber, refreshSavedNumbers, useSavedNumbers } from './hooks/useSavedNumbers';
import type { Biller, SavedBillNumber } from './types';
import { CATEGORY_STYLES } from './utils/categories';
import { labelCustomerNumber } from './utils/customerNumbers';

const MAX_NICKNAME_LENGTH = 40;

export function SavedBillNumberScreen({ route }: RootScreenProps<'SavedBillNumber'>) {
  const { t } = useTranslation();
  const { billerId, customerNumber, suggestedNickname = '' } = route.params;
  const billerQuery = useBiller(billerId);
  const savedQuery = useSavedNumbers();
  const title = t('bills.saved.newTitle');
  return (
    <QueryScreen title={title} query={billerQuery}>
      {(biller) => (
        <QueryScreen title={title} query={savedQuery}>
          {({ items }) => (
            <SavedNumberForm
              biller={biller}
              customerNumber={customerNumber}
              savedNumber={findSavedNumber(items, route.params)}
              suggestedNickname={suggestedNickname.slice(0, MAX_NICKNAME_LENGTH)}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface SavedNumberFormProps {
  biller: Biller;
  customerNumber: string;
  savedNumber: SavedBillNumber | undefined;
  suggestedNickname: string;
}

function SavedNumberForm({
  biller,
  customerNumber,
  savedNumber,
  suggestedNickname,
}: SavedNumberFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      nickname: savedNumber?.nickname ?? suggestedNickname,
      hasReminders: savedNumber?.hasReminders ?? true,
    },
    resolver: zodResolver(
      z.object({
        nickname: z.string().trim().min(1, t('common.validation.required')),
        hasReminders: z.boolean(),
      })
    ),
  });
  const closeScreen = () => {
    void refreshSavedNumbers();
    navigation.goBack();
  };
  const saving = useMutation({
    mutationFn: (values: { nickname: string; hasReminders: boolean }) =>
      api.put('/bills/saved-numbers', { body: { billerId: biller.id, customerNumber, ...values } }),
    onSuccess: closeScreen,
  });
  const removal = useMutation({
    mutationFn: (id: string) => api.delete('/bills/saved-numbers/{id}', { path: { id } }),
    onSuccess: closeScreen,
  });
  const handleSave = handleSubmit((values) => saving.mutate(values));

  return (
    <Screen
      title={t(savedNumber ? 'bills.saved.editTitle' : 'bills.saved.newTitle')}
      error={saving.error}
      footer={
        <Button
          label={t('common.save')}
          needsConnection
          isLoading={saving.isPending}
          onPress={handleSave}
        />
      }
    >
      <Card isList>
        <ListRow
          {...CATEGORY_STYLES[biller.category]}
          title={biller.name}
          subtitle={labelCustomerNumber(biller, customerNumber)}
        />
      </Card>
      <FormTextField
        control={control}
        name="nickname"
        label={t('bills.saved.nickname')}
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
        onSubmitEditing={() => handleSave()}
      />
      {biller.orderKind === 'bills' && (
        <Card isList>
          <Controller
            control={control}
            name="hasReminders"
            render={({ field }) => (
              <SwitchRow
                icon="bell-outline"
                title={t('bills.saved.reminders')}
                subtitle={t('bills.saved.remindersText')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      )}
      {savedNumber && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('bills.saved.remove')}
          needsConnection
          onPress={() => setIsRemoving(true)}
        />
      )}
      {savedNumber && isRemoving && (
        <ConfirmSheet
          title={t('bills.saved.removeTitle', { nickname: savedNumber.nickname })}
          text={t('bills.saved.removeText')}
          action={{
            variant: 'destructive',
            label: t('bills.saved.remove'),
            isLoading: removal.isPending,
            onPress: () => removal.mutate(savedNumber.id),
          }}
          error={removal.error}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
