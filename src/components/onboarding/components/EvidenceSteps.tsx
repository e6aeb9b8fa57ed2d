import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../services/api';
import { Column, Icon, Row, Text, type ScreenHeaderProps } from '../../common';
import { useFileUpload, type UploadRequest } from '../hooks/useDocumentUpload';
import { PhotoCapture } from './PhotoCapture';

const ID_CARD_TIPS = [
  ['light', 'white-balance-sunny'],
  ['corners', 'crop-free'],
  ['privacy', 'shield-lock-outline'],
] as const;

interface EvidenceStepsProps {
  header: ScreenHeaderProps;
  progress: Schemas['EvidenceProgress'];
  /** Stores a pose's selfie or, without a pose, the ID card, and then updates `progress`. */
  send: (request: UploadRequest, pose?: Schemas['Pose']) => Promise<unknown>;
}

function EvidenceStep({ header, progress, send }: EvidenceStepsProps) {
  const { t } = useTranslation();
  const { hasIdCard, poses, selfieCount } = progress;
  const pose = hasIdCard ? poses[selfieCount] : undefined;
  const upload = useFileUpload((request) => send(request, pose));
  if (pose) {
    return (
      <PhotoCapture
        header={header}
        upload={upload}
        frame="face"
        heading={t(`onboarding.poses.${pose}`)}
        text={t('onboarding.selfie.text', { poseNumber: selfieCount + 1, poseCount: poses.length })}
      />
    );
  }
  return (
    <PhotoCapture
      header={header}
      upload={upload}
      frame="card"
      heading={t('onboarding.idCard.heading')}
      text={t('onboarding.idCard.text')}
    >
      <Column gap="md">
        {ID_CARD_TIPS.map(([name, icon]) => (
          <Row key={name}>
            <Icon name={icon} size={20} color="accent" />
            <Text color="textSecondary" style={styles.tip}>
              {t(`onboarding.idCard.${name}`)}
            </Text>
          </Row>
        ))}
      </Column>
    </PhotoCapture>
  );
}

/** The next missing photo: the ID card, then a selfie for each pose. */
export function EvidenceSteps(props: EvidenceStepsProps) {
  return (
    <EvidenceStep key={`${props.progress.hasIdCard} ${props.progress.selfieCount}`} {...props} />
  );
}

const styles = StyleSheet.create({ tip: { flex: 1 } });
