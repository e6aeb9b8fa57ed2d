import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { RootScreenProps } from '../../navigation/types';
import { queryClient } from '../../services/api';
import { createParsedField } from '../../utils/formFields';
import { parseDigits } from '../../utils/parseInput';
import { Button, Card, FormTextField, ListRow, Screen } from '../common';
import { getRecipientQueryOptions, useBanks, useSaveBeneficiary } from './hooks/useRecipients';
import { MAX_LABEL_LENGTH, type AccountAddress } from './utils/recipients';

function parseAccountNumber(text: string): string | null {
  const digits = parseDigits(text);
  return digits && digits.length >= 5 && digits.length <= 34 ? digits : null;
}

export function RecipientAccountScreen({ navigation, route }: RootScreenProps<'RecipientAccount'>) {
  const { t } = useTranslation();
  const { bankCode, purpose } = route.params;
  const isSaving = purpose === 'save';
  const bank = useBanks().data?.items.find((item) => item.code === bankCode);
  const saving = useSaveBeneficiary();
  const checking = useMutation({
    mutationFn: (address: AccountAddress) =>
      queryClient.fetchQuery({ ...getRecipientQueryOptions(address), networkMode: 'always' }),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { accountNumber: '', nickname: '' },
    resolver: zodResolver(
      z.object({
        accountNumber: createParsedField(parseAccountNumber, t('transfer.accountNumberInvalid')),
        nickname: z.string(),
      })
    ),
  });
  const handleContinue = handleSubmit(({ accountNumber, nickname }) => {
    const address = { bankCode, accountNumber };
    if (isSaving) {
      saving.mutate(
        { ...address, nickname },
        { onSuccess: () => navigation.popTo('Beneficiaries') }
      );
    } else {
      checking.mutate(address, { onSuccess: () => navigation.navigate('TransferAmount', address) });
    }
  });

  return (
    <Screen
      title={t(isSaving ? 'transfer.beneficiaries.add' : 'transfer.newRecipient')}
      error={saving.error ?? checking.error}
      footer={
        <Button
          label={t(isSaving ? 'common.save' : 'transfer.checkAccount')}
          needsConnection
          isLoading={saving.isPending || checking.isPending}
          onPress={handleContinue}
        />
      }
    >
      <Card isList>
        <ListRow
          icon="bank-outline"
          title={bank?.name ?? bankCode}
          subtitle={bank?.fullName === bank?.name ? undefined : bank?.fullName}
          onPress={navigation.goBack}
        />
      </Card>
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('transfer.accountNumber')}
        hint={isSaving ? undefined : t('transfer.accountNumberHint')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => handleContinue()}
      />
      {isSaving && (
        <FormTextField
          control={control}
          name="nickname"
          label={t('transfer.beneficiaries.nickname')}
          hint={t('transfer.beneficiaries.nicknameHint')}
          maxLength={MAX_LABEL_LENGTH}
        />
      )}
    </Screen>
  );
}
