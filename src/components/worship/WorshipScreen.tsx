import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeatures } from '../../hooks/useFeatures';
import { spacing } from '../../theme';
import type { Shortcut } from '../../types/feature';
import { Card, FeatureSlot, ListRow, Notice, Pill, Screen, ShortcutTiles } from '../common';
import { ContinueReadingCard } from './components/ContinueReadingCard';
import { NextPrayerHero } from './components/NextPrayerHero';
import { TimetableCard } from './components/TimetableCard';
import { usePrayerDay } from './hooks/usePrayerDay';
import { formatLocationName } from './utils/formatPrayer';
import { hasChosenLocation } from './utils/locations';
import { resolveMethod } from './utils/prayerTimes';

const QURAN_SHORTCUT: Shortcut = {
  icon: 'book-open-page-variant-outline',
  labelKey: 'worship.quran.title',
  link: { screen: 'SurahList' },
};

/** The public screen leaves out what other features add, because those need a session. */
function WorshipScreen({ isPublic }: { isPublic: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useFeatures().flatMap((feature) => feature.worshipActions ?? []);
  const prayerDay = usePrayerDay();
  const { setting, location } = prayerDay;
  const openLocation = () => navigation.navigate('PrayerLocation');
  const locationPill = (
    <View style={[styles.location, isPublic && styles.publicLocation]}>
      <Pill
        icon={setting.lat === null ? 'map-marker-outline' : 'crosshairs-gps'}
        label={formatLocationName(location)}
        onPress={openLocation}
      />
    </View>
  );
  return (
    <Screen kind={isPublic ? 'back' : 'tab'} title={t('worship.title')} headerAction={locationPill}>
      <NextPrayerHero {...prayerDay} />
      {!hasChosenLocation(setting) && (
        <Notice
          icon="map-marker-outline"
          text={t('worship.location.prompt')}
          action={{ label: t('worship.location.choose'), onPress: openLocation }}
        />
      )}
      <TimetableCard {...prayerDay} />
      {isPublic ? (
        <Card isList>
          <ListRow
            icon={QURAN_SHORTCUT.icon}
            title={t('worship.quran.title')}
            onPress={() => navigation.navigate('SurahList')}
          />
        </Card>
      ) : (
        <ShortcutTiles shortcuts={[QURAN_SHORTCUT, ...actions]} />
      )}
      <ContinueReadingCard />
      {!isPublic && <FeatureSlot name="WorshipCard" />}
      <Card isList>
        <ListRow
          icon="tune-variant"
          title={t('worship.settings.title')}
          subtitle={t(`worship.methods.${resolveMethod(setting.method, location)}.name`)}
          onPress={() => navigation.navigate('PrayerSettings')}
        />
        <ListRow
          icon="information-outline"
          title={t('worship.sources.title')}
          onPress={() => navigation.navigate('WorshipSources')}
        />
      </Card>
    </Screen>
  );
}

export function WorshipTabScreen() {
  return <WorshipScreen isPublic={false} />;
}

export function PublicWorshipScreen() {
  return <WorshipScreen isPublic />;
}

const styles = StyleSheet.create({
  location: { maxWidth: '55%' },
  publicLocation: { marginRight: spacing.md },
});
