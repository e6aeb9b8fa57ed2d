import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, type Schemas } from '../../../services/api';
import { NewPinPage, Screen, type ScreenHeaderProps } from '../../common';
import { saveStep, type Application } from '../hooks/useApplication';
import { postDocument, type UploadRequest } from '../hooks/useDocumentUpload';
import { EvidenceSteps } from './EvidenceSteps';
import { PersonalDataStep } from './PersonalDataStep';

export const STEP_COUNT = 5;
const STEP_NUMBERS = { id_card: 2, selfie: 3, personal_data: 4, pin: 5 };

async function saveEvidence(request: UploadRequest, pose?: Schemas['Pose']): Promise<void> {
  const document = await postDocument(pose ? 'selfie' : 'id_card', request);
  await saveStep(
    api.put('/onboarding/application/documents', { body: { documentId: document.id, pose } })
  );
}

/** The first step that the server still needs. */
export function ApplicationSteps({
  header,
  application,
}: {
  header: ScreenHeaderProps;
  application: Application;
}) {
  const [isRevisingData, setIsRevisingData] = useState(false);
  const savePin = useMutation({
    mutationFn: (pin: string) =>
      saveStep(api.put('/onboarding/application/pin', { body: { pin } })),
  });
  const step = isRevisingData ? 'personal_data' : (application.remainingSteps[0] ?? 'pin');
  const stepHeader =
    application.status === 'draft'
      ? { ...header, step: { number: STEP_NUMBERS[step], count: STEP_COUNT } }
      : header;

  if (step === 'personal_data') {
    return (
      <PersonalDataStep
        header={stepHeader}
        application={application}
        onSaved={() => setIsRevisingData(false)}
      />
    );
  }
  if (step === 'pin') {
    return (
      <Screen {...stepHeader} kind="back" onBack={() => setIsRevisingData(true)}>
        <NewPinPage error={savePin.error} isBusy={savePin.isPending} onComplete={savePin.mutate} />
      </Screen>
    );
  }
  return <EvidenceSteps header={stepHeader} progress={application.evidence} send={saveEvidence} />;
}
