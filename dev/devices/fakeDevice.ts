import { create } from 'zustand';
import type { Position } from '../../src/services/device/location';
import type { PermissionName, PermissionStatus } from '../../src/services/device/permissions';
import type { Reminder } from '../../src/services/device/reminders';

export interface FakeDeviceState {
  /** Null when location services are off. */
  position: Position | null;
  canScheduleExactAlarms: boolean;
  pendingReminders: Reminder[];
  isOnline: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The text of the QR code in front of the camera. */
  visibleQrCode: string | null;
  /** The code of the latest SMS. */
  smsCode: string | null;
  /** What the app asked the system to do, oldest first, such as "Copied 7120458831". */
  events: string[];
}

/** The fake phone's state, which the control panel and tests read and set. */
export const useFakeDevice = create<FakeDeviceState>(() => ({
  position: { latitude: -6.9175, longitude: 107.6191 },
  canScheduleExactAlarms: true,
  pendingReminders: [],
  isOnline: true,
  permissions: { camera: 'granted', location: 'granted', notifications: 'granted' },
  visibleQrCode: null,
  smsCode: null,
  events: [],
}));

export function recordDeviceEvent(event: string): void {
  useFakeDevice.setState(({ events }) => ({ events: [...events, event] }));
}
