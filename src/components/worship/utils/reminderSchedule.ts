import i18next from 'i18next';
import { getCurrentTime } from '../../../services/clock';
import type { DeviceAdapters } from '../../../services/device';
import type { Reminder } from '../../../services/device/reminders';
import { useWorshipStatus, useWorshipStore, type PrayerSetting } from '../worshipStore';
import { formatLocationName, formatZonedTime } from './formatPrayer';
import { resolveLocation } from './locations';
import { PRAYER_NAMES } from './prayerTimes';
import { listUpcomingPrayers } from './upcomingPrayers';

/** iOS keeps 64 pending notifications. The count includes the closing notice. */
const MAX_REMINDER_COUNT = 60;
const CLOSING_NOTICE_DELAY_MILLISECONDS = 20 * 60_000;

/** Returns one-off reminders after `now`, ending with a notice that asks to open the app. */
export function planReminders(setting: PrayerSetting, now: number): Reminder[] {
  const names = PRAYER_NAMES.filter((name) => setting.reminders[name]);
  if (names.length === 0) {
    return [];
  }
  const location = resolveLocation(setting);
  const prayers = listUpcomingPrayers(location, setting.method, {
    after: now,
    count: MAX_REMINDER_COUNT - 1,
    names,
  });
  const reminders = prayers.map(({ name, date, time }) => ({
    id: `${name}-${date}`,
    title: i18next.t('worship.reminders.title', { prayerName: i18next.t(`worship.times.${name}`) }),
    body: `${formatZonedTime(time, location)} · ${formatLocationName(location)}`,
    timestamp: time.getTime(),
  }));
  const closingNotice = {
    id: 'closing-notice',
    title: i18next.t('worship.reminders.closingTitle'),
    body: i18next.t('worship.reminders.closingText'),
    timestamp:
      Math.max(...reminders.map(({ timestamp }) => timestamp)) + CLOSING_NOTICE_DELAY_MILLISECONDS,
  };
  return [...reminders, closingNotice];
}

/** Replaces the device's reminders with those of the stored setting. A failure shows at the toggles. */
export async function scheduleReminders({ permissions, reminders }: DeviceAdapters): Promise<void> {
  try {
    const isAllowed = (await permissions.checkPermission('notifications')) === 'granted';
    const { prayerSetting } = useWorshipStore.getState();
    await reminders.replaceReminders(
      isAllowed ? planReminders(prayerSetting, getCurrentTime()) : [],
      i18next.t('worship.reminders.channelName')
    );
    useWorshipStatus.setState({ hasSchedulingFailed: false });
  } catch {
    useWorshipStatus.setState({ hasSchedulingFailed: true });
  }
}
