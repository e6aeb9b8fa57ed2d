import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { StateMessage } from '../../../common';

export function NoGold() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon="gold"
      tone="gold"
      title={t('financing.pawns.noGoldTitle')}
      text={t('financing.pawns.noGoldText')}
      action={{
        label: t('financing.pawns.buyGold'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Invest' }),
      }}
    />
  );
}

export function NoPlan() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon="calendar-check-outline"
      tone="gold"
      title={t('financing.pawns.noPlanTitle')}
      text={t('financing.pawns.noPlanText')}
      action={{
        label: t('financing.pawns.startPlan'),
        onPress: () => navigation.navigate('GoldInstalment'),
      }}
    />
  );
}
