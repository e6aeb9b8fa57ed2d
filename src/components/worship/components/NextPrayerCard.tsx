import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { Card, ListRow } from '../../common';
import { usePrayerDay } from '../hooks/usePrayerDay';
import { formatCountdown, formatLocationName, formatZonedTime } from '../utils/formatPrayer';
import { PRAYER_ICONS } from './prayerIcons';

export function NextPrayerCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    location,
    nextPrayer: { name, time },
  } = usePrayerDay();
  const now = useNow();
  return (
    <Card isList>
      <ListRow
        icon={PRAYER_ICONS[name]}
        tone="success"
        title={`${t(`worship.times.${name}`)} ${formatZonedTime(time, location)}`}
        subtitle={`${formatCountdown(time.getTime() - now)} · ${formatLocationName(location)}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Worship' })}
      />
    </Card>
  );
}
