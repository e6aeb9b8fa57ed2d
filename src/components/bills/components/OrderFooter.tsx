import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Button, Divider, ErrorNotice, Row, Text } from '../../common';
import type { OrderFormProps } from './InquiryLayout';

interface OrderFooterProps extends OrderFormProps {
  /** What is chosen, or what to choose while `amount` is 0. */
  summary: string;
  amount: number;
  isDisabled?: boolean;
  onContinue: () => void;
}

/** The running total with its fee. The quote then states the binding figures. */
export function OrderFooter({
  order,
  inquiry,
  summary,
  amount,
  isDisabled,
  onContinue,
}: OrderFooterProps) {
  const { t } = useTranslation();
  const { flow, inquiryQuery } = order;
  const fee = amount > 0 ? inquiry.biller.fee : 0;
  return (
    <>
      <Divider />
      <ErrorNotice error={flow.quoteError ?? inquiryQuery.error} />
      <Row justify="space-between">
        <Text color="textMuted" style={styles.summary}>
          {fee ? t('bills.inquiry.withFee', { summary, fee }) : summary}
        </Text>
        <Text variant="header" isTabular>
          {formatRupiah(amount + fee)}
        </Text>
      </Row>
      <Button
        label={t(inquiryQuery.isFetching ? 'payment.renewal.pending' : 'common.continue')}
        needsConnection
        isLoading={flow.isQuoting || inquiryQuery.isFetching}
        isDisabled={isDisabled}
        onPress={onContinue}
      />
    </>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
