import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { QueryView, Screen } from '../common';
import { BillNumberForm } from './components/BillNumberForm';
import { useBiller } from './hooks/useBillers';

export function BillNumberScreen({ route }: RootScreenProps<'BillNumber'>) {
  const { t } = useTranslation();
  const query = useBiller(route.params.billerId);
  return query.data ? (
    <BillNumberForm biller={query.data} />
  ) : (
    <Screen title={t('bills.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
