import { useMutation } from '@tanstack/react-query';
import { useFinishFlow } from '../../../../hooks/useAppNavigation';
import { api, invalidatePath, type Schemas } from '../../../../services/api';

export type Submission = ReturnType<typeof useSubmission>;

export function useSubmission() {
  const finishFlow = useFinishFlow();
  return useMutation({
    mutationFn: (body: Schemas['FinancingApplicationRequest']) =>
      api.post('/financing/applications', { body }),
    onSuccess({ id }) {
      finishFlow({ screen: 'FinancingApplication', params: { applicationId: id } });
      void invalidatePath('/financing');
    },
  });
}
