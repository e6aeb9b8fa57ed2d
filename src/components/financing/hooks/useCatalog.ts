import { useApiQuery } from '../../../hooks/useApiQuery';

export function useCatalog() {
  return useApiQuery('/financing/catalog', {}, { isPersisted: true });
}
