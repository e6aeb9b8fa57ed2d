import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useAppNavigation';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useProfile } from '../../hooks/useProfile';
import { api } from '../../services/api';
import { useIsOnline } from '../../services/connectivity';
import { useDevice } from '../../services/device';
import { unlockApp } from '../../services/session';
import { spacing } from '../../theme';
import { SignOutSheet, usePublicLink } from '../auth';
import { AccountPinPad, Button, Column, Logo, Row, Screen, Text } from '../common';
import { PrivacyCover } from './components/PrivacyCover';
import { trustDeviceLock, useDeviceUnlock } from './hooks/useDeviceUnlock';

function UnlockOptions({ device }: { device: ReturnType<typeof useDeviceUnlock> }) {
  const { t } = useTranslation();
  const adapters = useDevice();
  const openLink = useOpenLink();
  const publicLink = usePublicLink();
  const isOnline = useIsOnline();
  const fullName = useProfile().data?.fullName;
  const [isSigningOut, setIsSigningOut] = useState(false);
  const verifyPin = useMutation({
    async mutationFn(pin: string) {
      await api.post('/pin/verify', { body: { pin } });
      unlockApp();
      await trustDeviceLock(adapters);
    },
  });

  const deviceAction =
    device.isAvailable &&
    ({
      icon: 'fingerprint',
      label: t('access.lock.useDevice'),
      onPress: device.showPrompt,
    } as const);
  const publicAction = publicLink && {
    icon: publicLink.icon,
    label: t(publicLink.labelKey),
    onPress: () => openLink(publicLink.link),
  };
  const offlineAction = !isOnline && (deviceAction || publicAction);
  const offlineText = t(deviceAction ? 'access.lock.offlineWithDevice' : 'access.lock.offline');

  const publicLinkButton = publicAction && publicAction !== offlineAction && (
    <Button variant="quiet" {...publicAction} />
  );
  const footer = (
    <>
      {offlineAction && <Button {...offlineAction} />}
      <Row justify={publicLinkButton ? 'space-between' : 'center'} style={styles.links}>
        <Button
          variant="quiet"
          label={t('profile.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
        {publicLinkButton}
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <Column align="center" justify="center" gap="sm" style={styles.heading}>
        <Logo size={56} />
        <Text variant="title" align="center" role="heading" numberOfLines={2}>
          {fullName ?? t('access.lock.greeting')}
        </Text>
        <Text color="textSecondary" align="center">
          {isOnline ? t('access.lock.text') : offlineText}
        </Text>
        {isOnline && deviceAction && <Button variant="link" {...deviceAction} />}
      </Column>
      {isOnline && (
        <AccountPinPad
          error={verifyPin.error}
          isBusy={verifyPin.isPending}
          onComplete={verifyPin.mutate}
        />
      )}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

export function LockScreen() {
  const device = useDeviceUnlock();
  // Runs once the lock's own stack has nothing to close, so that Back never reaches a covered screen.
  useBackHandler(() => BackHandler.exitApp());
  return device.isPrompting ? <PrivacyCover /> : <UnlockOptions device={device} />;
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1 },
  links: { flexWrap: 'wrap', marginVertical: -spacing.sm },
});
