import { useTranslation } from 'react-i18next';
import { Card, Column, RadioList, Screen, SectionHeader, SegmentedTabs, Text } from '../common';
import { usePrayerDay } from './hooks/usePrayerDay';
import { formatHijriDate } from './utils/formatPrayer';
import { resolveMethod, type PrayerMethod } from './utils/prayerTimes';
import { changePrayerSetting } from './worshipStore';

const METHODS: PrayerMethod[] = [
  'automatic',
  'kemenag',
  'umm_al_qura',
  'muslim_world_league',
  'singapore',
  'egyptian',
  'north_america',
];

export function PrayerSettingsScreen() {
  const { t } = useTranslation();
  const { setting, location, today } = usePrayerDay();
  const methodName = t(`worship.methods.${resolveMethod('automatic', location)}.name`);
  const methodOptions = METHODS.map((method) => ({
    value: method,
    label: t(`worship.methods.${method}.name`),
    description: t(`worship.methods.${method}.text`, { methodName }),
  }));
  const offsetOptions = [
    { value: -1, label: t('worship.hijri.minusOne') },
    { value: 0, label: t('worship.hijri.unchanged') },
    { value: 1, label: t('worship.hijri.plusOne') },
  ];
  return (
    <Screen title={t('worship.settings.title')}>
      <SectionHeader title={t('worship.settings.method')} />
      <Card isList>
        <RadioList
          options={methodOptions}
          value={setting.method}
          onChange={(method) => changePrayerSetting({ method })}
        />
      </Card>
      <SectionHeader title={t('worship.hijri.title')} />
      <Column gap="md">
        <Text variant="header" color="accent">
          {formatHijriDate(today, location, setting.hijriOffsetDays)}
        </Text>
        <SegmentedTabs
          options={offsetOptions}
          value={setting.hijriOffsetDays}
          onChange={(hijriOffsetDays) => changePrayerSetting({ hijriOffsetDays })}
        />
        <Text variant="caption" color="textMuted">
          {t('worship.hijri.text')}
        </Text>
      </Column>
    </Screen>
  );
}
