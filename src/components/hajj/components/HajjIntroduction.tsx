import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../services/api';
import { Card, Column, HeroCard, ListRow, Text } from '../../common';

export function HajjIntroduction({ overview }: { overview: Schemas['HajjOverview'] }) {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard kind="worship">
        <Column gap="xs">
          <Text variant="title" role="heading">
            {t('hajj.intro.title')}
          </Text>
          <Text color="onHeroMuted">{t('hajj.intro.text', { target: overview.target })}</Text>
        </Column>
      </HeroCard>
      <Card isList>
        <ListRow
          icon="sprout-outline"
          tone="success"
          title={t('hajj.intro.start', { amount: overview.minOpeningDeposit })}
          subtitle={t('hajj.intro.startText')}
        />
        <ListRow
          icon="calendar-sync-outline"
          tone="success"
          title={t('hajj.intro.schedule')}
          subtitle={t('hajj.intro.scheduleText')}
        />
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title={t('hajj.intro.separate')}
          subtitle={t('hajj.intro.separateText')}
        />
      </Card>
    </>
  );
}
