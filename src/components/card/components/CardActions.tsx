import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { api, invalidatePath } from '../../../services/api';
import { Button, ErrorNotice, PinSheet, Row } from '../../common';
import { getCardState, type CreditCard } from '../utils/cardState';

function UnfreezeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const unfreeze = useMutation({
    mutationFn: (pin: string) => api.post('/card/unfreeze', { body: { pin } }),
    onSuccess: () => invalidatePath('/card').then(onClose),
  });
  return (
    <PinSheet
      subtitle={t('card.unfreezePrompt')}
      error={unfreeze.error}
      isBusy={unfreeze.isPending}
      onComplete={unfreeze.mutate}
      onClose={onClose}
    />
  );
}

export function CardActions({ card, isPayable }: { card: CreditCard; isPayable: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isUnfreezing, setIsUnfreezing] = useState(false);
  const freeze = useMutation({
    mutationFn: () => api.post('/card/freeze'),
    onSuccess: () => invalidatePath('/card'),
  });
  const state = getCardState(card);
  return (
    <>
      <Row style={styles.buttons}>
        {card.outstanding > 0 && (
          <Button
            label={t(card.billAmount ? 'card.bill.pay' : 'card.bill.payEarly')}
            needsConnection
            isDisabled={!isPayable}
            onPress={() => navigation.navigate('CardPayment')}
            style={styles.primary}
          />
        )}
        {state === 'active' && (
          <Button
            variant="secondary"
            icon="snowflake"
            label={t('card.freeze')}
            needsConnection
            isLoading={freeze.isPending}
            onPress={freeze.mutate}
            style={styles.secondary}
          />
        )}
        {state === 'frozen' && (
          <Button
            variant="secondary"
            icon="lock-open-variant-outline"
            label={t('card.unfreeze')}
            needsConnection
            onPress={() => setIsUnfreezing(true)}
            style={styles.secondary}
          />
        )}
      </Row>
      <ErrorNotice error={freeze.error} />
      {isUnfreezing && <UnfreezeSheet onClose={() => setIsUnfreezing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  primary: { flexGrow: 3 },
  secondary: { flexGrow: 1 },
});
