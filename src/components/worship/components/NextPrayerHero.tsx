import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { HeroCard, Text } from '../../common';
import type { PrayerDay } from '../hooks/usePrayerDay';
import { formatCountdown, formatHijriDate, formatLocalTime } from '../utils/formatPrayer';
import { getZoneLabel } from '../utils/localTime';

function Countdown({ time }: { time: Date }) {
  return <Text color="onHeroMuted">{formatCountdown(time.getTime() - useNow())}</Text>;
}

export function NextPrayerHero({
  setting,
  location,
  today,
  nextPrayer: { name, time },
}: PrayerDay) {
  const { t } = useTranslation();
  const hijriDate = formatHijriDate(today, location, setting.hijriOffsetDays);
  return (
    <HeroCard kind="worship">
      <Text color="onHeroMuted">{t('worship.hijri.estimate', { hijriDate })}</Text>
      <Text variant="amount" maxFontSizeMultiplier={1.4}>
        {`${t(`worship.times.${name}`)} ${formatLocalTime(time, location)} `}
        <Text variant="header" color="onHeroMuted" style={{ lineHeight: undefined }}>
          {getZoneLabel(time, location)}
        </Text>
      </Text>
      <Countdown time={time} />
    </HeroCard>
  );
}
