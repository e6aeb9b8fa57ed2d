import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../services/api';
import { Card, Column, ErrorNotice, IconButton } from '../../common';
import { useBeneficiaries, useSaveBeneficiary } from '../hooks/useRecipients';
import { isSameAccount } from '../utils/recipients';
import { RecipientRow } from './RecipientRow';

/** The checked holder of an account, with a button to save it. */
export function RecipientCard({ recipient }: { recipient: Schemas['TransferRecipient'] }) {
  const { t } = useTranslation();
  const saved = useBeneficiaries().data?.saved;
  const saving = useSaveBeneficiary();
  const { bankCode, accountNumber, isOwnAccount } = recipient;
  const canSave = !isOwnAccount && saved?.every((item) => !isSameAccount(item, recipient));
  const saveButton = canSave && (
    <IconButton
      icon="account-plus-outline"
      color="accent"
      label={t('transfer.beneficiaries.save')}
      onPress={() => saving.mutate({ bankCode, accountNumber })}
    />
  );
  return (
    <Column gap="sm">
      <Card isList>
        <RecipientRow recipient={recipient} trailing={saveButton} />
      </Card>
      <ErrorNotice error={saving.error} />
    </Column>
  );
}
