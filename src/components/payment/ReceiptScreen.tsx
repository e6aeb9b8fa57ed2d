import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeatures } from '../../hooks/useFeatures';
import type { RootScreenProps } from '../../navigation/types';
import { useDevice } from '../../services/device';
import { Button, IconButton, QueryView, Row, Screen, showToast, Skeleton } from '../common';
import { ReceiptCard } from './components/ReceiptCard';
import { useTransaction } from './hooks/useTransaction';

export function ReceiptScreen({ navigation, route }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const features = useFeatures();
  const query = useTransaction(route.params.transactionId);
  const receiptView = useRef<View>(null);
  const fileName = `Wafira-${query.data?.reference}`;
  const share = useMutation({
    mutationFn: async () => receiptView.current && sharing.shareView(receiptView.current, fileName),
  });
  const save = useMutation({
    mutationFn: async () => receiptView.current && sharing.saveView(receiptView.current, fileName),
    onSuccess: (isSaved) => isSaved && showToast(t('history.receiptSaved')),
  });

  return (
    <Screen
      title={t('payment.receipt.title')}
      kind="close"
      headerAction={
        query.data && (
          <IconButton
            icon="tray-arrow-down"
            label={t('history.saveReceipt')}
            onPress={save.mutate}
          />
        )
      }
      error={share.error ?? save.error}
      footer={
        <Row>
          <Button
            variant="secondary"
            icon="share-variant"
            label={t('common.share')}
            isDisabled={!query.data}
            onPress={share.mutate}
            style={styles.button}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} style={styles.button} />
        </Row>
      }
    >
      <QueryView query={query} skeleton={<Skeleton height={440} />}>
        {(transaction) => (
          <>
            {/* Android can capture only a view that it has not merged into its parent. */}
            <View ref={receiptView} collapsable={false}>
              <ReceiptCard transaction={transaction} />
            </View>
            {features.map(
              ({ ReceiptAction }, index) =>
                ReceiptAction && <ReceiptAction key={index} transaction={transaction} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
