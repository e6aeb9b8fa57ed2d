import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDevice } from '../../../services/device';
import { useSession } from '../../../services/session';
import { useTheme } from '../../../theme';
import { useBackgroundLock } from '../hooks/useBackgroundLock';
import { checkDeviceLock } from '../hooks/useDeviceUnlock';
import { PrivacyCover } from './PrivacyCover';

/** Covers `children` while locked. They stay mounted, so screens, sheets and typed text survive. */
export function AppLock({
  lockedContent,
  children,
}: {
  lockedContent: ReactNode;
  children: ReactNode;
}) {
  const backgroundColor = useTheme().colors.background;
  const isLocked = useSession((state) => state.isLocked);
  const isSignedIn = useSession((state) => state.session?.scope === 'banking');
  const isInBackground = useBackgroundLock();
  const adapters = useDevice();

  // The lock screen's own check is too late for a phone that is taken before the first lock.
  useEffect(() => {
    if (isSignedIn) {
      void checkDeviceLock(adapters);
    }
  }, [adapters, isSignedIn]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>{lockedContent}</View>
      )}
      {/* Keeps the last screen from showing between the app's return and its lock. */}
      {isSignedIn && isInBackground && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
