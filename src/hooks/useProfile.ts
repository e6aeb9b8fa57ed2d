import { useApiQuery } from './useApiQuery';

export function useProfile() {
  return useApiQuery('/profile', {}, { isPersisted: true });
}
