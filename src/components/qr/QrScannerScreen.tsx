import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePermission } from '../../hooks/usePermission';
import { useDevice } from '../../services/device';
import { useSession } from '../../services/session';
import { applyOpacity, DarkSurfaceContext, palettes, spacing } from '../../theme';
import {
  Button,
  CameraGate,
  Column,
  IconButton,
  Screen,
  Sheet,
  StateMessage,
  Text,
} from '../common';
import { PaymentSheet } from '../payment';
import { ScanErrorMessage } from './components/ScanErrorMessage';
import { ScanFrame } from './components/ScanFrame';
import { useQrScan } from './hooks/useQrScan';

export function QrScannerScreen() {
  const { t } = useTranslation();
  const { QrScanner } = useDevice();
  const permission = usePermission('camera', { isRequestedOnMount: true });
  const { handleScan, chooseImage, resumeScanning, flow, isChecking, error } = useQrScan();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [cameraError, setCameraError] = useState<Error | null>(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isLocked = useSession((state) => state.isLocked);
  const hasCamera = permission.status === 'granted' && !cameraError;

  const camera = (
    <>
      <QrScanner
        isActive={isFocused && isAppActive && !isLocked}
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onError={setCameraError}
      />
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
    </>
  );
  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
      label={t(isTorchOn ? 'qr.torchOff' : 'qr.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <DarkSurfaceContext value>
        <Screen
          title={t('qr.title')}
          layout="fill"
          backdrop={hasCamera && camera}
          headerAction={hasCamera && torchButton}
          footer={
            <Button
              variant="secondary"
              icon="image-outline"
              label={t('qr.chooseImage')}
              needsConnection
              isLoading={isChecking && !hasCamera}
              isDisabled={isChecking}
              onPress={chooseImage}
            />
          }
        >
          <CameraGate permission={permission} reason={t('qr.cameraReason')}>
            <Column isFlexible align="center" justify="center" gap="xl" style={styles.content}>
              {cameraError ? (
                <StateMessage
                  icon="camera-off-outline"
                  tone="error"
                  title={t('common.cameraFailed.title')}
                  text={t('common.cameraFailed.text')}
                  action={{ label: t('common.tryAgain'), onPress: () => setCameraError(null) }}
                />
              ) : (
                <>
                  <ScanFrame />
                  <Text variant="rowTitle" align="center" aria-live="polite">
                    {t(isChecking ? 'qr.checking' : 'qr.instruction')}
                  </Text>
                  <ActivityIndicator animating={isChecking} aria-hidden />
                </>
              )}
            </Column>
          </CameraGate>
        </Screen>
      </DarkSurfaceContext>
      <PaymentSheet flow={flow} />
      {!!error && (
        <Sheet onClose={resumeScanning}>
          <ScanErrorMessage error={error} />
          <Button label={t('qr.scanAgain')} onPress={resumeScanning} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: applyOpacity(palettes.dark.scrim, 0.35) },
  // The top padding offsets the footer, which keeps the frame over the camera's centre.
  content: { padding: spacing.gutter, paddingTop: 100 },
});
