import { getLanguage } from '../../../i18n';
import { useSession } from '../../../services/session';

/** The fields with which each verification starts. */
export function useDeviceIdentity() {
  return { deviceId: useSession((state) => state.deviceId), language: getLanguage() };
}
