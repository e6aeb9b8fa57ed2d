import type { AppFeature } from '../../types/feature';
import { ChangeContactScreen } from './ChangeContactScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { ForgotPinScreen } from './ForgotPinScreen';
import { RecoveryScreen } from './RecoveryScreen';

export { AppLock } from './components/AppLock';
export { LockScreen } from './LockScreen';

export const accessFeature: AppFeature = {
  screens: { ChangePin: ChangePinScreen, ChangeContact: ChangeContactScreen },
  publicScreens: { ForgotPin: ForgotPinScreen, Recovery: RecoveryScreen },
};
