export interface PushMessage {
  notificationId: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}
