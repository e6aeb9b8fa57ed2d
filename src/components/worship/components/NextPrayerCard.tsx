import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { Card, ListRow } from '../../common';
import { usePrayerDay, type PrayerDay } from '../hooks/usePrayerDay';
import { formatDuration, formatLocationName, formatZonedTime } from '../utils/formatPrayer';
import { PRAYER_ICONS } from './prayerIcons';

/** Apart from the card, so that its tick does not calculate the timetable again. */
function NextPrayerRow({ location, nextPrayer: { name, time } }: PrayerDay) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <ListRow
      icon={PRAYER_ICONS[name]}
      tone="success"
      title={`${t(`worship.times.${name}`)} ${formatZonedTime(time, location)}`}
      subtitle={`${formatDuration(time.getTime() - now)} · ${formatLocationName(location)}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Worship' })}
    />
  );
}

export function NextPrayerCard() {
  return (
    <Card isList>
      <NextPrayerRow {...usePrayerDay()} />
    </Card>
  );
}
