import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../../hooks/useAppNavigation';
import { formatDateTime } from '../../../utils/formatDates';
import { usePublicLink } from '../../auth';
import { Button, Card, ListRow, Screen, type ScreenHeaderProps } from '../../common';
import { ResultHeading } from './ResultHeading';

export function UnderReview({
  header,
  submittedAt,
}: {
  header: ScreenHeaderProps;
  submittedAt: string | null;
}) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const publicLink = usePublicLink();
  const footer = publicLink && (
    <Button
      variant="secondary"
      icon={publicLink.icon}
      label={t(publicLink.labelKey)}
      onPress={() => openLink(publicLink.link)}
    />
  );
  return (
    <Screen {...header} footer={footer}>
      <ResultHeading
        icon="account-search-outline"
        title={t('onboarding.review.title')}
        text={t('onboarding.review.text')}
      />
      <Card isList>
        <ListRow
          icon="check"
          tone="success"
          title={t('onboarding.review.sent')}
          subtitle={submittedAt ? formatDateTime(submittedAt) : undefined}
        />
        <ListRow
          icon="clock-outline"
          tone="warning"
          title={t('onboarding.review.checking')}
          subtitle={t('onboarding.review.checkingText')}
        />
        <ListRow
          icon="wallet-outline"
          tone="textMuted"
          title={t('onboarding.review.ready')}
          subtitle={t('common.accountTypes.savings')}
        />
      </Card>
    </Screen>
  );
}
