import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { Card, Column, Divider, Icon, IconButton, Notice, Row, Text, Toggle } from '../../common';
import type { PrayerDay } from '../hooks/usePrayerDay';
import { useReminderControls } from '../hooks/useReminderControls';
import { formatCalendarDate, formatLocalTime } from '../utils/formatPrayer';
import { addDays } from '../utils/localTime';
import { calculatePrayerTimes, PRAYER_NAMES } from '../utils/prayerTimes';
import { PRAYER_ICONS } from './prayerIcons';

const OTHER_TIME_NAMES = ['imsak', 'sunrise', 'dhuha'] as const;

export function TimetableCard({ setting, location, today, nextPrayer }: PrayerDay) {
  const { t } = useTranslation();
  const { setReminder, problem } = useReminderControls();
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(today, dayOffset);
  const timetable = calculatePrayerTimes(location, date, setting.method);
  const dayNames: Record<number, string> = {
    [-1]: t('common.yesterday'),
    0: t('common.today'),
    1: t('worship.day.tomorrow'),
  };
  return (
    <Card isList>
      <Row gap="xs" style={styles.dayRow}>
        <IconButton
          icon="chevron-left"
          color="textMuted"
          label={t('worship.day.previous')}
          onPress={() => setDayOffset(dayOffset - 1)}
        />
        <Column isFlexible align="center">
          <Text variant="label" align="center">
            {formatCalendarDate(date)}
          </Text>
          {!!dayNames[dayOffset] && (
            <Text variant="caption" color="textMuted">
              {dayNames[dayOffset]}
            </Text>
          )}
        </Column>
        <IconButton
          icon="chevron-right"
          color="textMuted"
          label={t('worship.day.next')}
          onPress={() => setDayOffset(dayOffset + 1)}
        />
      </Row>
      {PRAYER_NAMES.map((name) => {
        const prayerName = t(`worship.times.${name}`);
        const isNext = name === nextPrayer.name && date === nextPrayer.date;
        const color = isNext ? 'accent' : 'text';
        return (
          <Row key={name} style={styles.prayerRow}>
            <Icon name={PRAYER_ICONS[name]} size={20} color={isNext ? 'accent' : 'textMuted'} />
            <Text variant="rowTitle" color={color} style={styles.prayerName}>
              {prayerName}
            </Text>
            <Text variant="rowTitle" color={color} isTabular>
              {formatLocalTime(timetable[name], location)}
            </Text>
            <Toggle
              label={t('worship.reminders.toggle', { prayerName })}
              isOn={setting.reminders[name]}
              onChange={(isOn) => setReminder(name, isOn)}
            />
          </Row>
        );
      })}
      <Column gap="sm" style={styles.footer}>
        {problem ? (
          <Notice
            tone="warning"
            icon="bell-alert-outline"
            text={t(`worship.reminders.${problem.kind}`)}
            action={{
              label: t(problem.kind === 'failed' ? 'common.tryAgain' : 'common.openSettings'),
              onPress: problem.resolve,
            }}
          />
        ) : (
          <Divider />
        )}
        <Row justify="space-between" style={styles.otherTimes}>
          {OTHER_TIME_NAMES.map((name) => (
            <Text key={name} variant="caption" color="textMuted">
              {`${t(`worship.times.${name}`)} `}
              <Text variant="captionStrong">{formatLocalTime(timetable[name], location)}</Text>
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  dayRow: { marginHorizontal: -spacing.md },
  prayerRow: { minHeight: MIN_TOUCH_SIZE },
  prayerName: { flex: 1 },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  otherTimes: {
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
