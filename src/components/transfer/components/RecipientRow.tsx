import { formatAccountNumber } from '../../../utils/formatNumbers';
import { getInitials } from '../../../utils/initials';
import { ListRow, type ListRowProps } from '../../common';
import { TextBadge } from './TextBadge';

interface RecipientRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  recipient: { name: string; nickname?: string | null; bankName: string; accountNumber: string };
}

export function RecipientRow({ recipient, ...rowProps }: RecipientRowProps) {
  const { name, nickname, bankName, accountNumber } = recipient;
  const account = `${bankName} · ${formatAccountNumber(accountNumber)}`;
  return (
    <ListRow
      leading={<TextBadge text={getInitials(nickname ?? name)} />}
      title={nickname ?? name}
      subtitle={nickname ? `${name}\n${account}` : account}
      {...rowProps}
    />
  );
}
