import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';

export function useAccountOptions() {
  const { t } = useTranslation();
  return (useAccounts().data?.items ?? []).map(({ id, type, number }) => ({
    value: id,
    label: `${t(`common.accountTypes.${type}`)} · ${number.slice(-4)}`,
  }));
}
