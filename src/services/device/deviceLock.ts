/** The phone's own lock: biometrics, or its passcode. It works offline. */
export interface DeviceLock {
  isAvailable(): Promise<boolean>;
  /** Shows the system's prompt. Resolves to false when it is cancelled or fails. */
  authenticate(promptTitle: string): Promise<boolean>;
}
