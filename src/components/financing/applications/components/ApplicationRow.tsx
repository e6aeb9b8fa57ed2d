import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import type { Schemas } from '../../../../services/api';
import { formatDate } from '../../../../utils/formatDates';
import { formatRupiah } from '../../../../utils/formatNumbers';
import { ListRow, Pill } from '../../../common';
import { PRODUCT_STYLES } from '../../utils/products';
import { STATUS_STYLES } from '../statusStyles';

export function ApplicationRow({
  application,
}: {
  application: Schemas['FinancingApplicationSummary'];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, product, status, amount, createdAt } = application;
  return (
    <ListRow
      {...PRODUCT_STYLES[product]}
      title={t(`financing.products.${product}`)}
      subtitle={`${formatRupiah(amount)}\n${formatDate(createdAt)}`}
      trailing={
        <Pill {...STATUS_STYLES[status]} label={t(`financing.applications.statuses.${status}`)} />
      }
      onPress={() => navigation.navigate('FinancingApplication', { applicationId: id })}
    />
  );
}
