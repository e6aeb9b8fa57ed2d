import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { usePermission } from '../../../hooks/usePermission';
import { useDevice } from '../../../services/device';
import type { PhotoCameraHandle } from '../../../services/device/photoCamera';
import { radii, useTheme } from '../../../theme';
import {
  Button,
  CameraGate,
  Introduction,
  Row,
  Screen,
  StateMessage,
  type ScreenHeaderProps,
} from '../../common';
import type { DocumentUpload } from '../hooks/useDocumentUpload';
import { CaptureFrame, FRAMES, type FrameShape } from './CaptureFrame';
import { UploadStatus } from './UploadStatus';

interface PhotoCaptureProps {
  header: ScreenHeaderProps;
  frame: FrameShape;
  heading: string;
  text: string;
  /** Started when the customer accepts the preview. */
  upload: DocumentUpload;
  /** Shown under the viewfinder. */
  children?: ReactNode;
}

/** A whole screen: permission, a framed viewfinder, a preview with retake, then the upload. */
export function PhotoCapture({
  header,
  frame,
  heading,
  text,
  upload,
  children,
}: PhotoCaptureProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PhotoCamera } = useDevice();
  const permission = usePermission('camera', { isRequestedOnMount: true });
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const camera = useRef<PhotoCameraHandle>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const handleCameraError = useCallback(() => setHasCameraFailed(true), []);
  const capture = useMutation({
    mutationFn: async () => camera.current?.takePhoto(),
    onError: handleCameraError,
  });
  const photo = capture.data;

  const retakePhoto = () => {
    capture.reset();
    upload.reset();
    setHasCameraFailed(false);
  };

  if (hasCameraFailed) {
    return (
      <Screen {...header}>
        <StateMessage
          icon="camera-off-outline"
          tone="error"
          title={t('common.cameraFailed.title')}
          text={t('common.cameraFailed.text')}
          action={{ label: t('common.tryAgain'), onPress: retakePhoto }}
        />
      </Screen>
    );
  }

  const footer = photo ? (
    <>
      <UploadStatus upload={upload} />
      <Row>
        <Button
          variant="secondary"
          label={t('onboarding.photo.retake')}
          isDisabled={upload.isPending}
          onPress={retakePhoto}
          style={styles.action}
        />
        <Button
          label={t('onboarding.photo.use')}
          isLoading={upload.isPending}
          needsConnection
          onPress={() => upload.start(photo)}
          style={styles.action}
        />
      </Row>
    </>
  ) : (
    <Button
      icon="camera-outline"
      label={t('onboarding.photo.take')}
      isLoading={capture.isPending}
      onPress={capture.mutate}
    />
  );

  return (
    <Screen {...header} footer={permission.status === 'granted' && footer}>
      <CameraGate permission={permission} reason={t('onboarding.photo.cameraReason')}>
        <Introduction title={heading} text={photo ? t('onboarding.photo.check') : text} />
        <View
          style={[
            styles.viewfinder,
            { aspectRatio: 100 / FRAMES[frame].height, backgroundColor: colors.scrim },
          ]}
        >
          {photo ? (
            <Image
              source={{ uri: photo.uri }}
              aria-label={t('onboarding.photo.preview')}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <>
              <PhotoCamera
                ref={camera}
                position={FRAMES[frame].position}
                isActive={isFocused && isAppActive}
                onError={handleCameraError}
              />
              <CaptureFrame shape={frame} />
            </>
          )}
        </View>
        {children}
      </CameraGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: '100%', borderRadius: radii.hero, overflow: 'hidden' },
  action: { flex: 1 },
});
