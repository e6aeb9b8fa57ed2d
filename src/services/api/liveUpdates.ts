import { io } from 'socket.io-client';
import { checkServerHealth } from '../connectivity';
import { endSession, type SessionEndReason } from '../session';
import { invalidatePath } from './queryClient';

type NotificationListener = (notificationId: string) => void;

const RECONNECT_INTERVAL_MILLISECONDS = 15_000;

const notificationListeners = new Set<NotificationListener>();

export function subscribeToNotifications(listener: NotificationListener): () => void {
  notificationListeners.add(listener);
  return () => notificationListeners.delete(listener);
}

/** Events carry no data of their own: each one makes the app refetch. */
export function connectLiveUpdates(apiUrl: string, token: string): () => void {
  // socket.io would read a path in the address as a namespace.
  const basePath = apiUrl.replace(/^\w+:\/\/[^/]+/, '');
  const socket = io(apiUrl.slice(0, apiUrl.length - basePath.length), {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  // Events are not replayed, so each connection refetches whatever it may have missed.
  socket.on('connect', () => invalidatePath('/'));
  socket.on('disconnect', (reason) => reason !== 'io client disconnect' && checkServerHealth());
  socket.on('transaction', () => invalidatePath('/'));
  socket.on('changed', (event: { pathPrefix: string }) => invalidatePath(event.pathPrefix));
  socket.on('notification', (event: { id: string }) =>
    notificationListeners.forEach((listener) => listener(event.id))
  );
  socket.on('sessionRevoked', (event: { reason: SessionEndReason }) => endSession(event.reason));
  // socket.io reconnects after a transport error only, and not after the server has refused the
  // handshake, left it unanswered or disconnected the socket.
  const reconnectTimer = setInterval(() => {
    if (!socket.connected) {
      socket.disconnect().connect();
    }
  }, RECONNECT_INTERVAL_MILLISECONDS);
  return () => {
    clearInterval(reconnectTimer);
    socket.disconnect();
  };
}
