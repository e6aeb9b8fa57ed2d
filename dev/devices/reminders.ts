import type { Reminders } from '../../src/services/device/reminders';
import { recordDeviceEvent, useFakeDevice } from './fakeDevice';

export const reminders: Reminders = {
  replaceReminders: async (pendingReminders) => useFakeDevice.setState({ pendingReminders }),
  canScheduleExactAlarms: async () => useFakeDevice.getState().canScheduleExactAlarms,
  openAlarmSettings: async () => recordDeviceEvent('Opened alarm settings'),
};
