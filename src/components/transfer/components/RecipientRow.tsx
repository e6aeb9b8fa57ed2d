import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, useTheme } from '../../../theme';
import { formatAccountNumber } from '../../../utils/formatNumbers';
import { ListRow, Text, type ListRowProps } from '../../common';
import { getInitials } from '../utils/recipients';

interface RecipientRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  recipient: { name: string; nickname?: string | null; bankName: string; accountNumber: string };
}

export function RecipientRow({ recipient, ...rowProps }: RecipientRowProps) {
  const { colors } = useTheme();
  const { name, nickname, bankName, accountNumber } = recipient;
  const account = `${bankName} · ${formatAccountNumber(accountNumber)}`;
  const avatar = (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: applyOpacity(colors.accent, 0.16) }]}
    >
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
        {getInitials(nickname ?? name)}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={avatar}
      title={nickname ?? name}
      subtitle={nickname ? `${name}\n${account}` : account}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
