import { NativeModules, Platform } from 'react-native';

const pendingTriggers = [];
const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  getNotificationSettings: jest.fn(),
  cancelTriggerNotifications: async () => pendingTriggers.splice(0),
  createTriggerNotification: async (notification, trigger) =>
    pendingTriggers.push({ notification, trigger }),
};
NativeModules.NotifeeApiModule = nativeModule;
// The library reads the platform on import.
Platform.OS = 'android';
const { AlarmType, AndroidNotificationSetting } = jest.requireActual('react-native-notify-kit');
const { reminders } = jest.requireActual('./reminders');

function createReminder(id, minutesAhead = 5) {
  return {
    id,
    title: 'Time for Asr',
    body: '15:27 WIB',
    timestamp: Date.now() + minutesAhead * 60_000,
  };
}

function setAlarmGrant(alarm) {
  nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

const listPendingIds = () => pendingTriggers.map(({ notification }) => notification.id);

beforeEach(() => setAlarmGrant(AndroidNotificationSetting.ENABLED));

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with the exact-alarm grant %s the alarm type is %s', async (grant, expectedType) => {
  setAlarmGrant(AndroidNotificationSetting[grant]);
  const reminder = createReminder('asr');

  await reminders.replaceReminders([reminder], 'Prayer reminders');

  expect(pendingTriggers[0].trigger).toMatchObject({
    timestamp: reminder.timestamp,
    alarmManager: { type: AlarmType[expectedType] },
  });
});

test('a past-due reminder is discarded', async () => {
  await reminders.replaceReminders(
    [createReminder('dhuhr', -1), createReminder('asr')],
    'Prayer reminders'
  );

  expect(listPendingIds()).toEqual(['asr']);
});

test('concurrent replacements leave only the last schedule', async () => {
  await Promise.all([
    reminders.replaceReminders(
      [createReminder('fajr'), createReminder('dhuhr')],
      'Prayer reminders'
    ),
    reminders.replaceReminders([createReminder('isha')], 'Prayer reminders'),
  ]);

  expect(listPendingIds()).toEqual(['isha']);
});

test('a failed replacement does not block the next', async () => {
  nativeModule.createChannel.mockRejectedValueOnce(new Error('Channel refused'));
  await expect(
    reminders.replaceReminders([createReminder('asr')], 'Prayer reminders')
  ).rejects.toThrow();

  await reminders.replaceReminders([createReminder('isha')], 'Prayer reminders');

  expect(listPendingIds()).toEqual(['isha']);
});
