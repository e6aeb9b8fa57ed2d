import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';
import type { Reminder, Reminders } from '../reminders';

const CHANNEL_ID = 'prayer-reminders';

/** The library throws for a timestamp that has passed by the time it validates it. */
const MIN_LEAD_MILLISECONDS = 1_000;

async function canScheduleExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function writeReminders(newReminders: Reminder[], channelName: string): Promise<void> {
  await notifee.cancelTriggerNotifications();
  if (newReminders.length === 0) {
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const { timestamp, ...content } of newReminders) {
    if (timestamp > Date.now() + MIN_LEAD_MILLISECONDS) {
      await notifee.createTriggerNotification(
        {
          ...content,
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            timestamp,
            showTimestamp: true,
          },
          ios: { sound: 'default' },
        },
        { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } }
      );
    }
  }
}

let lastWrite: Promise<void> = Promise.resolve();

export const reminders: Reminders = {
  // Writes run one at a time: two that interleave would leave reminders of both schedules.
  replaceReminders(newReminders, channelName) {
    const startWrite = () => writeReminders(newReminders, channelName);
    lastWrite = lastWrite.then(startWrite, startWrite);
    return lastWrite;
  },
  canScheduleExactAlarms,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
