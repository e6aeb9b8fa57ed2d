import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import { queryClient } from './api/queryClient';
import { clearCustomerStorage } from './customerStorage';
import type { SecureStorage } from './device/secureStorage';

export type SessionEndReason = 'signed_out' | 'other_device' | 'credentials_changed' | 'expired';

interface Session {
  accessToken: string;
  scope: 'banking' | 'onboarding';
}

interface SessionState {
  session: Session | null;
  /** Why the last session ended, for the explanation on Welcome. */
  endReason: SessionEndReason | null;
  /** Whether the app lock covers the screens. */
  isLocked: boolean;
  /** A random secret by which the server knows this device across sign-outs. */
  deviceId: string;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  endReason: null,
  isLocked: false,
  deviceId: '',
}));

let secureStorage: SecureStorage;

export async function restoreSession(storage: SecureStorage): Promise<void> {
  secureStorage = storage;
  const [storedSession, storedDeviceId] = await Promise.all([
    storage.getItem('session'),
    storage.getItem('deviceId'),
  ]);
  const deviceId = storedDeviceId ?? createUuid();
  if (!storedDeviceId) {
    await storage.setItem('deviceId', deviceId);
  }
  const session = storedSession ? (JSON.parse(storedSession) as Session) : null;
  useSession.setState({
    session,
    deviceId,
    endReason: null,
    isLocked: session?.scope === 'banking',
  });
}

async function clearCustomerData(): Promise<void> {
  queryClient.clear();
  await clearCustomerStorage();
}

export async function startSession(session: Session): Promise<void> {
  await clearCustomerData();
  await secureStorage.setItem('session', JSON.stringify(session));
  useSession.setState({ session, endReason: null, isLocked: false });
}

export async function endSession(endReason: SessionEndReason): Promise<void> {
  if (!useSession.getState().session) {
    return;
  }
  useSession.setState({ session: null, endReason, isLocked: false });
  await Promise.all([secureStorage.removeItem('session'), clearCustomerData()]);
}

export function lockApp(): void {
  useSession.setState(({ session }) => ({ isLocked: session?.scope === 'banking' }));
}

export function unlockApp(): void {
  useSession.setState({ isLocked: false });
}
