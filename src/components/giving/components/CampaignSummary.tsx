import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pickText } from '../../../i18n';
import type { Schemas } from '../../../services/api';
import type { Tone } from '../../../theme';
import type { IconName } from '../../../types/icon';
import { formatRupiah, groupThousands } from '../../../utils/formatNumbers';
import { Column, IconBadge, ProgressBar, Row, Text } from '../../common';

const CAUSE_STYLES: Record<Schemas['CampaignCause'], { name: IconName; tone: Tone }> = {
  education: { name: 'school-outline', tone: 'gold' },
  health: { name: 'heart-pulse', tone: 'error' },
  disaster_relief: { name: 'lifebuoy', tone: 'warning' },
  mosque: { name: 'mosque-outline', tone: 'success' },
  food: { name: 'rice', tone: 'warning' },
  water: { name: 'water-outline', tone: 'accent' },
  other: { name: 'hand-heart-outline', tone: 'accent' },
};

interface CampaignSummaryProps {
  campaign: Schemas['CampaignResponse'];
  /** Limits the title and the institution's name, for a list. */
  lineCount?: number;
}

export function CampaignSummary({ campaign, lineCount }: CampaignSummaryProps) {
  const { t } = useTranslation();
  const { collected, target, endsOn } = campaign;
  const title = pickText(campaign.title);
  return (
    <Column gap="md">
      <Row>
        <IconBadge {...CAUSE_STYLES[campaign.cause]} size={48} />
        <Column isFlexible>
          <Text variant="section" numberOfLines={lineCount}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {t(`giving.purposes.${campaign.kind}`)} · {campaign.institution.name}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        <Text variant="caption" color="textSecondary">
          <Text variant="rowTitle">{formatRupiah(collected)}</Text>{' '}
          {t('giving.ofTarget', { target })}
        </Text>
        <ProgressBar progress={collected / target} label={title} tone="success" />
        <Row gap="xs" justify="space-between" style={styles.facts}>
          <Text variant="caption" color="textSecondary">
            {t('giving.giftCount', { giftCount: groupThousands(campaign.donationCount) })}
          </Text>
          {!!endsOn && (
            <Text variant="caption" color="textSecondary">
              {t('giving.endsOn', { endsOn })}
            </Text>
          )}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ facts: { flexWrap: 'wrap' } });
