export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface Reminders {
  /** Cancels every pending reminder and schedules `reminders`. Android shows `channelName` in its settings. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** False on Android without the "Alarms & reminders" grant; reminders may then come late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
}
