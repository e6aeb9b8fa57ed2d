import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { pickText } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { HeroCard, Notice, QueryView, Screen, Text } from '../common';
import { CampaignSummary } from './components/CampaignSummary';
import { GiftAmountField, GiftFooter } from './components/GiftFields';
import { useGiftForm } from './hooks/useGiftForm';

export function CampaignScreen({ route }: RootScreenProps<'Campaign'>) {
  const { t } = useTranslation();
  const { campaignId } = route.params;
  const query = useApiQuery('/giving/campaigns/{id}', { path: { id: campaignId } });
  const form = useGiftForm({ campaignId, isCharity: false });
  return (
    <Screen
      title={t('giving.campaign')}
      onRefresh={query.refetch}
      error={form.flow.quoteError}
      footer={query.data?.isOpen && <GiftFooter form={form} />}
    >
      <QueryView query={query}>
        {({ campaign, isOpen }) => (
          <>
            <HeroCard kind="worship">
              <CampaignSummary campaign={campaign} />
            </HeroCard>
            <Text color="textSecondary">{pickText(campaign.description)}</Text>
            {isOpen ? <GiftAmountField form={form} /> : <Notice text={t('giving.closed')} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
