import { useQuery } from '@tanstack/react-query';
import { usePermission } from '../../../hooks/usePermission';
import { useDevice } from '../../../services/device';
import type { PrayerName } from '../utils/prayerTimes';
import { scheduleReminders } from '../utils/reminderSchedule';
import { changePrayerSetting, usePrayerSetting, useWorshipStatus } from '../worshipStore';

interface ReminderProblem {
  kind: 'denied' | 'failed' | 'inexact';
  resolve: () => Promise<void>;
}

/** Returns the toggles' action, and what keeps the reminders from sounding on time, if anything. */
export function useReminderControls() {
  const device = useDevice();
  const { reminders } = usePrayerSetting();
  const hasSchedulingFailed = useWorshipStatus((state) => state.hasSchedulingFailed);
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const { data: canScheduleExactAlarms } = useQuery({
    queryKey: ['exactAlarms'],
    queryFn: () => device.reminders.canScheduleExactAlarms(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestNotifications(): Promise<boolean> {
    const isGranted = (await requestPermission()) === 'granted';
    if (isGranted) {
      await scheduleReminders(device);
    }
    return isGranted;
  }

  // iOS lists an app's notification settings only after the app has asked once.
  async function allowNotifications(): Promise<void> {
    if (!(await requestNotifications())) {
      await openSettings();
    }
  }

  function setReminder(name: PrayerName, isOn: boolean): void {
    changePrayerSetting({ reminders: { ...reminders, [name]: isOn } });
    if (isOn && status !== 'granted') {
      void requestNotifications();
    }
  }

  function findProblem(): ReminderProblem | null {
    const isAnyOn = Object.values(reminders).includes(true);
    if (status === 'blocked' || (status === 'denied' && isAnyOn)) {
      return { kind: 'denied', resolve: allowNotifications };
    }
    if (isAnyOn && hasSchedulingFailed) {
      return { kind: 'failed', resolve: () => scheduleReminders(device) };
    }
    if (isAnyOn && canScheduleExactAlarms === false) {
      return { kind: 'inexact', resolve: device.reminders.openAlarmSettings };
    }
    return null;
  }

  return { setReminder, problem: findProblem() };
}
