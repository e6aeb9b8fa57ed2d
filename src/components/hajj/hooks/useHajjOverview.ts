import { useApiQuery } from '../../../hooks/useApiQuery';

export function useHajjOverview() {
  return useApiQuery('/hajj', {}, { isPersisted: true });
}
