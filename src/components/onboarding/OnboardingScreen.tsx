import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startSession, useSession } from '../../services/session';
import { SignOutSheet } from '../auth';
import { QueryView, Screen, SkeletonRows, type ScreenHeaderProps } from '../common';
import { ApplicationSteps } from './components/ApplicationSteps';
import { RejectedApplication } from './components/RejectedApplication';
import { UnderReview } from './components/UnderReview';
import { useApplication } from './hooks/useApplication';

function ApplicationStatus({ header }: { header: ScreenHeaderProps }) {
  const query = useApplication();
  const application = query.data;
  const isApproved = application?.status === 'approved';

  // Approval gives the applicant's token the banking scope.
  useEffect(() => {
    const { session } = useSession.getState();
    if (isApproved && session) {
      void startSession({ ...session, scope: 'banking' });
    }
  }, [isApproved]);

  switch (application?.status) {
    case 'draft':
      return <ApplicationSteps header={header} application={application} />;
    case 'submitted':
      return <UnderReview header={header} submittedAt={application.submittedAt} />;
    case 'rejected':
      return <RejectedApplication header={header} application={application} />;
    default:
      return (
        <Screen {...header}>
          <QueryView query={query}>{() => <SkeletonRows />}</QueryView>
        </Screen>
      );
  }
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <ApplicationStatus
        header={{ title: t('onboarding.title'), kind: 'close', onBack: () => setIsLeaving(true) }}
      />
      {isLeaving && (
        <SignOutSheet
          title={t('onboarding.leave.title')}
          text={t('onboarding.leave.text')}
          actionLabel={t('onboarding.leave.action')}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
