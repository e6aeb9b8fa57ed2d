import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
  type ScreenHeaderProps,
} from '../../common';
import type { Application } from '../hooks/useApplication';
import { ApplicationSteps } from './ApplicationSteps';
import { ResultHeading } from './ResultHeading';

const STEP_ICONS = {
  id_card: 'card-account-details-outline',
  selfie: 'face-recognition',
  personal_data: 'account-edit-outline',
  pin: 'shield-key-outline',
} as const;

/** The reviewer's reason, and then the steps to redo. */
export function RejectedApplication({
  header,
  application,
}: {
  header: ScreenHeaderProps;
  application: Application;
}) {
  const { t } = useTranslation();
  const [isRedoing, setIsRedoing] = useState(false);
  if (isRedoing) {
    return (
      <ApplicationSteps
        header={{ title: header.title, onBack: () => setIsRedoing(false) }}
        application={application}
      />
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Button label={t('onboarding.rejection.action')} onPress={() => setIsRedoing(true)} />
      }
    >
      <ResultHeading
        icon="file-edit-outline"
        tone="warning"
        title={t('onboarding.rejection.title')}
        text={t('onboarding.rejection.text')}
      />
      <Notice
        tone="warning"
        title={t('onboarding.rejection.reason')}
        text={application.rejectReason ?? ''}
      />
      <SectionHeader title={t('onboarding.rejection.items')} />
      <Card isList>
        {application.remainingSteps.map((step) => (
          <ListRow key={step} icon={STEP_ICONS[step]} title={t(`onboarding.steps.${step}`)} />
        ))}
      </Card>
    </Screen>
  );
}
