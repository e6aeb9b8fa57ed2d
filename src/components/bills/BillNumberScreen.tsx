import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { QueryScreen } from '../common';
import { BillNumberForm } from './components/BillNumberForm';
import { useBiller } from './hooks/useBillers';

export function BillNumberScreen({ route }: RootScreenProps<'BillNumber'>) {
  const { t } = useTranslation();
  const query = useBiller(route.params.billerId);
  return (
    <QueryScreen title={t('bills.title')} query={query}>
      {(biller) => <BillNumberForm biller={biller} />}
    </QueryScreen>
  );
}
