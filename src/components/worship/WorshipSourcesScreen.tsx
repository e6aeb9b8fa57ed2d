import { useTranslation } from 'react-i18next';
import { Card, Screen, Text } from '../common';

const SOURCE_NAMES = ['arabic', 'translations', 'font', 'times', 'cities'] as const;

export function WorshipSourcesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('worship.sources.title')}>
      {SOURCE_NAMES.map((name) => (
        <Card key={name} gap="xs">
          <Text variant="rowTitle" role="heading">
            {t(`worship.sources.${name}.name`)}
          </Text>
          <Text color="textSecondary">{t(`worship.sources.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
