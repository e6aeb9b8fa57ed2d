import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { usePermission } from '../../hooks/usePermission';
import { spacing } from '../../theme';
import { Column } from './Layout';
import { StateMessage } from './StateMessage';

interface CameraGateProps {
  permission: ReturnType<typeof usePermission>;
  /** What the camera is needed for. */
  reason: string;
  children: ReactNode;
}

/** Shows its children once the camera permission is granted, and otherwise the way to Settings. */
export function CameraGate({ permission, reason, children }: CameraGateProps) {
  const { t } = useTranslation();
  if (permission.status === 'granted') {
    return children;
  }
  return (
    <Column isFlexible justify="center" style={styles.prompt}>
      {permission.status && (
        <StateMessage
          icon="camera-off-outline"
          title={t('common.cameraDenied')}
          text={reason}
          action={{
            label: t('common.openSettings'),
            variant: 'primary',
            onPress: permission.openSettings,
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ prompt: { padding: spacing.gutter } });
