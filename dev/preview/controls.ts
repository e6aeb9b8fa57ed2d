import { synchronizeClock } from '../../src/services/clock';
import { usePreferences } from '../../src/services/preferences';
import { useSession } from '../../src/services/session';
import { fakePushGateway } from '../devices';
import { useFakeDeviceLock } from '../devices/deviceLock';
import { useFakeDevice } from '../devices/fakeDevice';

/** What the control panel and the end-to-end tests can do to the running app. */
export const previewControls = {
  device: useFakeDevice,
  deviceLock: useFakeDeviceLock,
  preferences: usePreferences,
  session: useSession,
  pushGateway: fakePushGateway,
  synchronizeClock,
};

declare global {
  interface Window {
    wafiraPreview: typeof previewControls;
  }
}
