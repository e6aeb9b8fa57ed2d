import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, useWindowDimensions } from 'react-native';
import type { Transaction } from '../../../services/api';
import { spacing } from '../../../theme';
import { formatDecimal } from '../../../utils/formatNumbers';
import { Button, Card, Divider, Notice, Text, useCopyText } from '../../common';
import { groupInFours } from '../utils/customerNumbers';

const MAX_TOKEN_FONT_SIZE = 21;
// Keeps the token's 24 characters on one line inside the receipt.
const TOKEN_FONT_SIZE_PER_POINT = 0.049;

/** The token, the promise of it, or why the biller refused. */
export function BillReceiptHighlight({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { width } = useWindowDimensions();
  const { details, status } = transaction;
  if (details.kind !== 'bill_payment') {
    return null;
  }
  const { token, refusalReason, biller } = details;
  if (token) {
    const fontSize = Math.min(MAX_TOKEN_FONT_SIZE, width * TOKEN_FONT_SIZE_PER_POINT);
    return (
      <Card color="background" align="center" style={styles.token}>
        <Text variant="caption" color="textMuted">
          {t('bills.receipt.token', { kwh: formatDecimal(token.kwh) })}
        </Text>
        <Text variant="title" align="center" selectable style={{ fontSize }}>
          {groupInFours(token.number)
            .split(/( )/)
            .map((part, index) =>
              part === ' ' ? (
                <NativeText key={index} style={styles.groupGap}>
                  {part}
                </NativeText>
              ) : (
                part
              )
            )}
        </Text>
        <Button
          variant="link"
          icon="content-copy"
          label={t('bills.receipt.copyToken')}
          onPress={() => copyText(token.number)}
        />
      </Card>
    );
  }
  if (refusalReason) {
    return <Notice tone="warning" text={t(`bills.receipt.refusals.${refusalReason}`)} />;
  }
  const isAwaitingToken = status === 'pending' && biller.category === 'electricity_token';
  return isAwaitingToken ? (
    <Notice icon="flash-outline" text={t('bills.receipt.tokenPending')} />
  ) : (
    <Divider />
  );
}

const styles = StyleSheet.create({
  token: { paddingHorizontal: spacing.xs, paddingBottom: 0 },
  groupGap: { letterSpacing: 3 },
});
