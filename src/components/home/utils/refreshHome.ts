import { invalidatePath } from '../../../services/api';

/** Refetches every part of Home, since an outage fails them together. */
export function refreshHome(): Promise<void> {
  return invalidatePath('/');
}
