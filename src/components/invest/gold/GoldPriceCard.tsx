import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { useIsOnline } from '../../../services/connectivity';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/formatDates';
import { formatCountdown, formatRupiah } from '../../../utils/formatNumbers';
import { Card, Column, Notice, Pill, QueryView, Row, Skeleton, Text } from '../../common';
import { PRICE_REFRESH_MILLISECONDS, useGoldPrice } from './useGold';

/** Both prices with the time to their refresh, and the reason for any pause in trading. */
export function GoldPriceCard() {
  const { t } = useTranslation();
  const query = useGoldPrice();
  const isOnline = useIsOnline();
  return (
    <QueryView query={query} skeleton={<Skeleton height={72} />}>
      {({ buyPerGram, sellPerGram, pauseReason, at }) => (
        <Column gap="md">
          <Card gap="xs">
            <Row gap="sm">
              <Price label={t('invest.gold.buyPrice')} value={buyPerGram} />
              <Price label={t('invest.gold.sellPrice')} value={sellPerGram} />
              {isOnline && !pauseReason && <RefreshCountdown fetchedAt={query.dataUpdatedAt} />}
            </Row>
            {!isOnline && (
              <Text variant="caption" color="textMuted">
                {formatDateTime(at)}
              </Text>
            )}
          </Card>
          {pauseReason && (
            <Notice
              tone="warning"
              title={t('invest.gold.pausedTitle')}
              text={t(`invest.gold.paused.${pauseReason}`, { at })}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}

function Price({ label, value }: { label: string; value: number }) {
  return (
    <Column style={styles.price}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {formatRupiah(value)}
      </Text>
    </Column>
  );
}

function RefreshCountdown({ fetchedAt }: { fetchedAt: number }) {
  // `fetchedAt` is on the phone's clock, not the server's, so `useNow` only drives the render.
  useNow();
  const label = formatCountdown(fetchedAt + PRICE_REFRESH_MILLISECONDS - Date.now());
  return (
    <Row justify="flex-end" style={styles.countdown}>
      <Pill tone="gold" label={label} />
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexShrink: 1 },
  countdown: { minWidth: 48, marginRight: -spacing.sm },
});
