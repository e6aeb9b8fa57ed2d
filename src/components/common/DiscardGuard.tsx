import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** While `isActive`, asks before the screen is left. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmSheet
        title={t('common.discard.title')}
        text={t('common.discard.text')}
        action={{
          variant: 'destructive',
          label: t('common.discard.action'),
          onPress: () => navigation.dispatch(blockedAction),
        }}
        onClose={() => setBlockedAction(undefined)}
      />
    )
  );
}
