import { useTranslation } from 'react-i18next';
import { useFinishFlow } from '../../../../hooks/useAppNavigation';
import { getErrorText } from '../../../../i18n';
import { hasErrorCode, isRefusal } from '../../../../services/api';
import { Button, ErrorNotice, Notice } from '../../../common';
import type { Simulation } from '../hooks/useSimulation';
import type { Submission } from '../hooks/useSubmission';

interface SubmitActionProps {
  label: string;
  simulation: Simulation;
  submission: Submission;
  isDisabled?: boolean;
  onSubmit: () => void;
}

function FormError({
  simulation,
  submission,
}: Pick<SubmitActionProps, 'simulation' | 'submission'>) {
  const { t } = useTranslation();
  const finishFlow = useFinishFlow();
  if (simulation.error) {
    const retryAction = { label: t('common.tryAgain'), onPress: simulation.retry };
    return (
      <Notice
        tone="error"
        text={getErrorText(simulation.error)}
        action={isRefusal(simulation.error) ? undefined : retryAction}
      />
    );
  }
  const { error } = submission;
  if (hasErrorCode(error, 'APPLICATION_ALREADY_OPEN')) {
    const params = { applicationId: String(error.details.applicationId) };
    return (
      <Notice
        tone="warning"
        text={getErrorText(error)}
        action={{
          label: t('financing.applications.viewOpen'),
          onPress: () => finishFlow({ screen: 'FinancingApplication', params }),
        }}
      />
    );
  }
  return <ErrorNotice error={error} />;
}

/** The form's error and button. Only terms that are on screen can be submitted. */
export function SubmitAction({
  label,
  simulation,
  submission,
  isDisabled,
  onSubmit,
}: SubmitActionProps) {
  return (
    <>
      <FormError simulation={simulation} submission={submission} />
      <Button
        label={label}
        needsConnection
        isLoading={submission.isPending}
        isDisabled={isDisabled || simulation.isUpdating || !!simulation.error}
        onPress={onSubmit}
      />
    </>
  );
}
