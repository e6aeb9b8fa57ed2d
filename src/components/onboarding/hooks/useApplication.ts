import { getQueryKey, useApiQuery } from '../../../hooks/useApiQuery';
import { invalidatePath, queryClient, type Schemas } from '../../../services/api';

const PATH = '/onboarding/application';
// A live update normally announces the decision; this covers a network that blocks sockets.
const POLL_INTERVAL_MILLISECONDS = 20_000;

export type Application = Schemas['OnboardingResponse'];

export function useApplication() {
  return useApiQuery(
    PATH,
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.status === 'submitted' && POLL_INTERVAL_MILLISECONDS,
    }
  );
}

/** Shows the application that `request` returns. After an error the step may have been saved too. */
export async function saveStep(request: Promise<Application>): Promise<void> {
  try {
    const application = await request;
    await queryClient.cancelQueries({ queryKey: getQueryKey(PATH) });
    queryClient.setQueryData(getQueryKey(PATH), application);
  } catch (error) {
    void invalidatePath(PATH);
    throw error;
  }
}
