import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useNow } from '../../../hooks/useNow';
import { useDevice } from '../../../services/device';
import { refreshPosition } from '../utils/currentPosition';
import { scheduleReminders } from '../utils/reminderSchedule';
import { synchronizeWorship } from '../utils/synchronizeWorship';
import { usePrayerSetting, useWorshipStatus, useWorshipStore } from '../worshipStore';

const TIME_ZONE_CHECK_MILLISECONDS = 60_000;
const SYNCHRONIZATION_DELAY_MILLISECONDS = 2_000;

/** Refreshes the position and the reminders at launch, on foreground and after any change. */
export function ReminderEffect() {
  const device = useDevice();
  const { language } = useTranslation().i18n;
  const setting = usePrayerSetting();
  const isLoaded = useWorshipStatus((state) => state.isLoaded);
  const isActive = useIsAppActive() && isLoaded;
  const zoneOffsetMinutes = new Date(useNow(TIME_ZONE_CHECK_MILLISECONDS)).getTimezoneOffset();
  const isFollowingDevice = setting.lat !== null;

  useEffect(() => {
    if (isActive && isFollowingDevice) {
      void refreshPosition(device);
    }
  }, [device, isActive, isFollowingDevice, zoneOffsetMinutes]);

  useEffect(() => {
    if (isActive) {
      void scheduleReminders(device);
    }
  }, [device, isActive, setting, language, zoneOffsetMinutes]);

  return null;
}

/** A query, so that it also runs on reconnection and on foreground, and waits while offline. */
export function SynchronizationEffect() {
  const isLoaded = useWorshipStatus((state) => state.isLoaded);
  const revision = useWorshipStore(
    ({ prayerSetting, quranBookmark }) => `${prayerSetting.updatedAt} ${quranBookmark?.updatedAt}`
  );
  useQuery({
    queryKey: [
      'worshipSynchronization',
      useDebouncedValue(revision, SYNCHRONIZATION_DELAY_MILLISECONDS),
    ],
    queryFn: synchronizeWorship,
    enabled: isLoaded,
    gcTime: 0,
  });
  return null;
}
