import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../../hooks/useAppNavigation';
import { useFeatures } from '../../../hooks/useFeatures';
import { spacing } from '../../../theme';
import { Button } from '../../common';

/** Offered when the balance is too low for a payment. */
export function AddMoneyLink() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const action = useFeatures().find((feature) => feature.accountAction)?.accountAction;
  return (
    action && (
      <Button
        variant="link"
        icon={action.icon}
        label={t(action.labelKey)}
        onPress={() => openLink(action.link)}
        style={styles.link}
      />
    )
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });
