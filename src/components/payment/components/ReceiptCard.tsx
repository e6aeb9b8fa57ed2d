import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../services/api';
import { formatDateTime } from '../../../utils/formatDates';
import {
  Amount,
  Card,
  Column,
  ContractDisclosure,
  DetailList,
  Divider,
  IconBadge,
  Logo,
  Notice,
  Row,
  Text,
} from '../../common';
import { usePresentOrder } from '../hooks/usePresentOrder';
import { getCostRows } from '../utils/costRows';
import { STATUS_STYLES } from '../utils/statusStyles';

export function ReceiptCard({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const presentation = usePresentOrder()(transaction);
  const { label, title, rows = [], receiptRows = [], contract, ReceiptHighlight } = presentation;
  const { status, partnerReference } = transaction;
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Card gap="md">
      <Column align="center" gap="sm">
        <IconBadge name={icon} tone={tone} size={56} />
        <Column align="center">
          <Text variant="rowTitle" color={tone} role="heading">
            {t(`payment.statuses.${status}`)}
          </Text>
          <Amount value={transaction.total} align="center" />
          <Text variant="rowTitle" align="center">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(transaction.createdAt)}
          </Text>
        </Column>
      </Column>
      {status === 'pending' && (
        <Notice tone="warning" icon="clock-outline" text={t('payment.processing.pending')} />
      )}
      {(status === 'failed' || status === 'reversed') && (
        <Notice text={t('payment.receipt.returned', { total: transaction.total })} />
      )}
      {ReceiptHighlight ? <ReceiptHighlight transaction={transaction} /> : <Divider />}
      <DetailList
        items={[{ label: t('payment.receipt.kind'), value: label }, ...rows, ...receiptRows]}
      />
      <Divider />
      <DetailList
        items={[
          ...getCostRows(transaction, presentation, t),
          { label: t('payment.receipt.reference'), value: transaction.reference },
          ...(partnerReference
            ? [{ label: t('payment.receipt.partnerReference'), value: partnerReference }]
            : []),
        ]}
      />
      {contract && <ContractDisclosure contract={contract} />}
      <Row justify="center" gap="sm">
        <Logo size={18} />
        <Text variant="caption" color="textMuted">
          Wafira
        </Text>
      </Row>
    </Card>
  );
}
