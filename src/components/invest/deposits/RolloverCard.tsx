import { useTranslation } from 'react-i18next';
import { Card, SwitchRow } from '../../common';

interface RolloverCardProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function RolloverCard(props: RolloverCardProps) {
  const { t } = useTranslation();
  return (
    <Card isList>
      <SwitchRow
        title={t('invest.deposits.rollover')}
        subtitle={t(`invest.deposits.${props.isOn ? 'rolloverOn' : 'rolloverOff'}`)}
        {...props}
      />
    </Card>
  );
}
