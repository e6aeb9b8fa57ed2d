import { useApiQuery } from './useApiQuery';

export function useAccounts() {
  return useApiQuery('/accounts', {}, { isPersisted: true });
}
