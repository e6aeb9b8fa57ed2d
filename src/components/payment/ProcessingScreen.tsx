import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { Amount, Button, Card, Column, IconBadge, PinSheet, Screen, Text } from '../common';
import { useAttemptOutcome, useStoredAttempt } from './hooks/useAttemptOutcome';
import { cacheTransaction } from './hooks/useTransaction';
import { removeAttempt, type PaymentAttempt } from './utils/paymentAttempts';
import { STATUS_STYLES } from './utils/statusStyles';

export function ProcessingScreen({ route }: RootScreenProps<'Processing'>) {
  const attempt = useStoredAttempt(route.params.idempotencyKey);
  return attempt ? <AttemptProgress attempt={attempt} /> : null;
}

function AttemptProgress({ attempt }: { attempt: PaymentAttempt }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { state, payment, resend } = useAttemptOutcome(attempt);
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const { idempotencyKey, title, total } = attempt;

  // Once the server has the payment History shows it; until then the next launch asks again.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (state !== 'unknown' && state !== 'notReceived') {
          void removeAttempt(idempotencyKey);
        }
      }),
    [idempotencyKey, navigation, state]
  );

  useEffect(() => {
    if (state === 'resolved' && payment) {
      cacheTransaction(payment);
      navigation.replace('Receipt', { transactionId: payment.id });
    }
  }, [navigation, payment, state]);

  const isNotPaid = state === 'notPaid';
  const canResend = state === 'notReceived';
  const { icon, tone } = STATUS_STYLES[isNotPaid ? 'failed' : 'pending'];
  return (
    <Screen
      title={t('payment.processing.title')}
      kind="close"
      footer={
        <>
          {canResend && (
            <Button
              label={t('common.tryAgain')}
              needsConnection
              onPress={() => setIsEnteringPin(true)}
            />
          )}
          <Button
            label={t('common.done')}
            variant={canResend ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Card align="center" gap="md">
        <IconBadge name={icon} tone={tone} size={64} />
        <Column align="center">
          <Text variant="rowTitle" color={tone} role="heading">
            {t(isNotPaid ? 'payment.processing.notPaidTitle' : 'payment.statuses.pending')}
          </Text>
          <Amount value={total} align="center" />
          <Text variant="rowTitle" align="center">
            {title}
          </Text>
        </Column>
        <Card color="background">
          <Text color="textSecondary" align="center">
            {t(`payment.processing.${state === 'resolved' ? 'pending' : state}`)}
          </Text>
        </Card>
      </Card>
      {isEnteringPin && canResend && (
        <PinSheet
          subtitle={t('payment.debitSummary', { total, title })}
          error={resend.error}
          isBusy={resend.isPending}
          onComplete={resend.mutate}
          onClose={() => setIsEnteringPin(false)}
        />
      )}
    </Screen>
  );
}
