import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Button } from '../../common';

export function LostContactLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="link"
      label={t('access.lostContact')}
      onPress={() => navigation.navigate('Recovery')}
    />
  );
}
