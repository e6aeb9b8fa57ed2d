import type { AppFeature } from '../../types/feature';
import { CampaignScreen } from './CampaignScreen';
import { GivingScreen } from './GivingScreen';
import { InstitutionGivingScreen } from './InstitutionGivingScreen';
import { presentGiving, presentZakat } from './presenters';
import { ZakatHistoryScreen } from './ZakatHistoryScreen';
import { ZakatResultScreen } from './ZakatResultScreen';
import { ZakatScreen } from './ZakatScreen';

export const givingFeature: AppFeature = {
  screens: {
    Giving: GivingScreen,
    Campaign: CampaignScreen,
    InstitutionGiving: InstitutionGivingScreen,
    Zakat: ZakatScreen,
    ZakatResult: ZakatResultScreen,
    ZakatHistory: ZakatHistoryScreen,
  },
  presenters: { giving: presentGiving, zakat: presentZakat },
  worshipActions: [
    { icon: 'hand-coin-outline', labelKey: 'giving.zakat.title', link: { screen: 'Zakat' } },
    { icon: 'hand-heart-outline', labelKey: 'giving.shortcut', link: { screen: 'Giving' } },
  ],
};
