import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useOpenLink } from '../../hooks/useAppNavigation';
import { useFeatures } from '../../hooks/useFeatures';
import { useProfile } from '../../hooks/useProfile';
import { formatPhoneNumber } from '../../utils/formatNumbers';
import { SignOutSheet } from '../auth';
import { Button, Card, ListRow, QueryView, Screen, SectionHeader } from '../common';
import { PreferenceRows } from './components/PreferenceRows';
import { ProfileCard } from './components/ProfileCard';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const query = useProfile();
  const links = useFeatures().flatMap((feature) => feature.profileLinks ?? []);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen kind="tab" title={t('common.tabs.Profile')} onRefresh={query.refetch}>
      <QueryView query={query}>{(profile) => <ProfileCard profile={profile} />}</QueryView>
      <Card isList>
        <ListRow
          icon="account-outline"
          title={t('profile.personalData')}
          onPress={() => navigation.navigate('PersonalData')}
        />
        {links.map(({ icon, labelKey, link }) => (
          <ListRow key={labelKey} icon={icon} title={t(labelKey)} onPress={() => openLink(link)} />
        ))}
      </Card>
      <SectionHeader title={t('profile.security')} />
      <Card isList>
        <ListRow
          icon="shield-key-outline"
          title={t('access.changePin.title')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon="phone-outline"
          title={t('access.contact.phone.title')}
          subtitle={query.data && formatPhoneNumber(query.data.phone)}
          onPress={() => navigation.navigate('ChangeContact', { contact: 'phone' })}
        />
        <ListRow
          icon="email-outline"
          title={t('access.contact.email.title')}
          subtitle={query.data?.email ?? undefined}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('ChangeContact', { contact: 'email' })}
        />
        <ListRow
          icon="cellphone-check"
          title={t('profile.device.title')}
          onPress={() => navigation.navigate('SignedInDevice')}
        />
      </Card>
      <SectionHeader title={t('profile.app')} />
      <Card isList>
        <PreferenceRows />
        <ListRow
          icon="file-document-outline"
          title={t('profile.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
      <Button
        variant="destructive"
        icon="logout"
        label={t('profile.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
