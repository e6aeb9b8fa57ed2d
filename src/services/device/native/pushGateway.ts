import { subscribeToNotifications } from '../../api';
import type { PushGateway } from '../pushGateway';

/** Delivers over the live connection, so only while the app is open. It needs no registration. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: (callback) =>
    subscribeToNotifications((notificationId) => callback({ notificationId })),
};
