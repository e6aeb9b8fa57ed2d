import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Button, StateMessage } from '../../common';

export function NotActivatedMessage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <StateMessage
        icon="account-question-outline"
        title={t('auth.signIn.notActivatedTitle')}
        text={t('auth.signIn.notActivatedText')}
        action={{
          label: t('auth.activate'),
          variant: 'primary',
          onPress: () => navigation.replace('Activation'),
        }}
      />
      <Button
        variant="link"
        label={t('onboarding.title')}
        onPress={() => navigation.replace('OpenAccount')}
      />
    </>
  );
}
