import { subscribeToNotifications } from '../src/services/api';
import type { PushGateway, PushMessage } from '../src/services/device/pushGateway';

/** Emits messages on demand, and passes on those of the live connection as the shipped one does. */
export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null;
  private readonly callbacks = new Set<(message: PushMessage) => void>();

  async register(token: string): Promise<void> {
    this.registeredToken = token;
  }

  onMessage(callback: (message: PushMessage) => void): () => void {
    this.callbacks.add(callback);
    const unsubscribe = subscribeToNotifications((notificationId) => callback({ notificationId }));
    return () => {
      this.callbacks.delete(callback);
      unsubscribe();
    };
  }

  emitMessage(message: PushMessage): void {
    this.callbacks.forEach((callback) => callback(message));
  }
}
