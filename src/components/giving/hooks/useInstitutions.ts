import { useApiQuery } from '../../../hooks/useApiQuery';

export function useInstitutions() {
  return useApiQuery('/giving/institutions', {});
}
