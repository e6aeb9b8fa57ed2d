import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account, Quote } from '../../../services/api';
import { Card, ListRow, RadioList } from '../../common';

export function canAccountPay(account: Account, quote: Quote): boolean {
  return (
    account.status === 'active' && (quote.direction === 'credit' || account.balance >= quote.total)
  );
}

interface AccountChoiceProps {
  quote: Quote;
  accounts: Account[];
  account: Account;
  onChange: (accountId: string) => void;
}

/** Says whether the balance is enough without showing it, since others may see the screen. */
export function AccountChoice({ quote, accounts, account, onChange }: AccountChoiceProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  const describeState = (item: Account) => {
    if (item.status !== 'active') {
      return t('payment.account.frozen');
    }
    if (quote.direction === 'credit') {
      return t('payment.account.receives');
    }
    return canAccountPay(item, quote)
      ? t('payment.account.sufficient')
      : t('payment.account.short', { shortfall: quote.total - item.balance });
  };
  const describeAccount = (item: Account) =>
    `${describeState(item)} · •••• ${item.number.slice(-4)}`;

  const handleChange = (accountId: string) => {
    setIsChoosing(false);
    onChange(accountId);
  };

  return (
    <Card color="background" isList>
      {isChoosing ? (
        <RadioList
          options={accounts.map((item) => ({
            value: item.id,
            label: t(`common.accountTypes.${item.type}`),
            description: describeAccount(item),
          }))}
          value={account.id}
          onChange={handleChange}
        />
      ) : (
        <ListRow
          icon="wallet-outline"
          title={t(`common.accountTypes.${account.type}`)}
          subtitle={describeAccount(account)}
          subtitleColor={canAccountPay(account, quote) ? undefined : 'error'}
          onPress={accounts.length > 1 ? () => setIsChoosing(true) : undefined}
        />
      )}
    </Card>
  );
}
