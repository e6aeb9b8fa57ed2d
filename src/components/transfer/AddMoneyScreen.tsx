import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccounts } from '../../hooks/useAccounts';
import { useProfile } from '../../hooks/useProfile';
import { useDevice } from '../../services/device';
import { formatAccountNumber } from '../../utils/formatNumbers';
import {
  Button,
  Column,
  HeroCard,
  ListRow,
  Logo,
  Notice,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
  useCopyText,
} from '../common';
import { TextBadge } from './components/TextBadge';

export function AddMoneyScreen() {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const copyText = useCopyText();
  const query = useAccounts();
  const name = useProfile().data?.fullName;
  const share = useMutation({ mutationFn: (text: string) => sharing.shareText(text) });
  const savings = query.data?.items.filter((item) => item.type === 'savings');
  const account = savings?.find((item) => item.status === 'active') ?? savings?.[0];

  if (!query.data || !account) {
    return (
      <Screen title={t('transfer.addMoney.title')}>
        <QueryView query={query} skeleton={<Skeleton height={170} />}>
          {() => <Notice tone="error" text={t('transfer.errors.RECIPIENT_CLOSED')} />}
        </QueryView>
      </Screen>
    );
  }

  const { bankName, bankCode } = query.data;
  const shareText = t('transfer.addMoney.shareText', {
    bankName,
    bankCode,
    accountNumber: account.number,
    name,
  });
  return (
    <Screen
      title={t('transfer.addMoney.title')}
      error={share.error}
      footer={
        <>
          <Button
            variant="secondary"
            icon="share-variant"
            label={t('transfer.addMoney.share')}
            isDisabled={!name}
            onPress={() => share.mutate(shareText)}
          />
          <Button
            icon="content-copy"
            label={t('transfer.addMoney.copy')}
            onPress={() => copyText(account.number)}
          />
        </>
      }
    >
      <HeroCard>
        <Column gap="xl">
          <Row gap="sm">
            <Logo size={24} />
            <Column isFlexible>
              <Text variant="label">{t('transfer.addMoney.bank', { bankName, bankCode })}</Text>
            </Column>
          </Row>
          <Column>
            <Text variant="caption" color="onHeroMuted">
              {t('transfer.accountNumber')}
            </Text>
            <Text
              variant="amount"
              selectable
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.number}
            >
              {formatAccountNumber(account.number)}
            </Text>
            <Text variant="rowTitle" color="onHeroMuted">
              {name}
            </Text>
          </Column>
        </Column>
      </HeroCard>
      {account.status === 'frozen' && (
        <Notice tone="warning" text={t('transfer.errors.RECIPIENT_FROZEN')} />
      )}
      <Column>
        <SectionHeader title={t('transfer.addMoney.stepsTitle')} />
        <ListRow
          leading={<TextBadge text="1" />}
          title={t('transfer.addMoney.openBank')}
          subtitle={t('transfer.addMoney.openBankHint')}
        />
        <ListRow
          leading={<TextBadge text="2" />}
          title={t('transfer.addMoney.enterAccount', { bankName })}
          subtitle={t('transfer.addMoney.enterAccountHint')}
        />
        <ListRow
          leading={<TextBadge text="3" />}
          title={t('transfer.addMoney.arrives')}
          subtitle={t('transfer.addMoney.arrivesHint')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 30 } });
