import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { HeroCard, Row, Text } from '../../common';
import type { PrayerDay } from '../hooks/usePrayerDay';
import { formatDuration, formatHijriDate, formatLocalTime } from '../utils/formatPrayer';
import { getZoneLabel } from '../utils/localTime';

/** The longest prayer name and its time fit one line of the large type from this width. */
const MIN_WIDE_SCREEN_WIDTH = 360;

function Countdown({ time }: { time: Date }) {
  return <Text color="onHeroMuted">{formatDuration(time.getTime() - useNow())}</Text>;
}

export function NextPrayerHero({
  setting,
  location,
  today,
  nextPrayer: { name, time },
}: PrayerDay) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_WIDE_SCREEN_WIDTH;
  const hijriDate = formatHijriDate(today, location, setting.hijriOffsetDays);
  return (
    <HeroCard kind="worship">
      <Text color="onHeroMuted">{t('worship.hijri.estimate', { hijriDate })}</Text>
      <Row gap="sm" align="baseline" style={styles.prayer}>
        <Text
          variant={isNarrow ? 'title' : 'amount'}
          maxFontSizeMultiplier={1.4}
          style={styles.time}
        >{`${t(`worship.times.${name}`)} ${formatLocalTime(time, location)}`}</Text>
        <Text variant="label" color="onHeroMuted">
          {getZoneLabel(time, location)}
        </Text>
      </Row>
      <Countdown time={time} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  prayer: { flexWrap: 'wrap', rowGap: 0 },
  time: { flexShrink: 1 },
});
