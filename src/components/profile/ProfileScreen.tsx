import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useAppNavigation';
import { useFeatures } from '../../hooks/useFeatures';
import { useProfile } from '../../hooks/useProfile';
import { api } from '../../services/api';
import { endSession } from '../../services/session';
import { formatPhoneNumber } from '../../utils/formatNumbers';
import { Button, Card, ConfirmSheet, ListRow, QueryView, Screen } from '../common';

export function ProfileScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useProfile();
  const links = useFeatures().flatMap((feature) => feature.profileLinks ?? []);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  // Offline, the token is still erased from this device, and the next sign-in revokes it.
  const signOut = useMutation({
    mutationFn: () => api.delete('/sessions/current'),
    onSettled: () => endSession('signed_out'),
  });
  return (
    <Screen kind="tab" title={t('common.tabs.Profile')}>
      <Card isList>
        <QueryView query={query}>
          {(profile) => (
            <ListRow
              icon="account-outline"
              title={profile.fullName}
              subtitle={formatPhoneNumber(profile.phone)}
            />
          )}
        </QueryView>
        {links.map(({ icon, labelKey, link }) => (
          <ListRow key={labelKey} icon={icon} title={t(labelKey)} onPress={() => openLink(link)} />
        ))}
      </Card>
      <Button
        variant="destructive"
        icon="logout"
        label={t('profile.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          text={t('profile.signOutText')}
          action={{
            label: t('profile.signOut'),
            variant: 'destructive',
            isLoading: signOut.isPending,
            onPress: signOut.mutate,
          }}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
