import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../hooks/useProfile';
import { Skeleton, Text } from '../../common';

export function Greeting() {
  const { t } = useTranslation();
  const { data: profile, isFetching } = useProfile();
  if (!profile && !isFetching) {
    return (
      <Text variant="header" role="heading">
        {t('access.lock.greeting')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('home.greeting')}
      </Text>
      {profile ? (
        <Text variant="header" role="heading" numberOfLines={1}>
          {profile.fullName}
        </Text>
      ) : (
        <Skeleton width={150} height={24} />
      )}
    </>
  );
}
