import type { AppFeature } from '../../types/feature';
import { HajjProgressCard } from './components/HajjProgressCard';
import { HajjReceiptAction } from './components/HajjReceiptAction';
import { HajjDepositScreen } from './HajjDepositScreen';
import { HajjPlanScreen } from './HajjPlanScreen';
import { HajjRunsScreen } from './HajjRunsScreen';
import { HajjScreen } from './HajjScreen';
import { PilgrimageGuideScreen } from './PilgrimageGuideScreen';
import { PilgrimagePackagesScreen } from './PilgrimagePackagesScreen';
import { presentHajjClosing, presentHajjDeposit } from './presenters';

export const hajjFeature: AppFeature = {
  screens: {
    Hajj: HajjScreen,
    HajjDeposit: HajjDepositScreen,
    HajjPlan: HajjPlanScreen,
    HajjRuns: HajjRunsScreen,
    PilgrimagePackages: PilgrimagePackagesScreen,
    PilgrimageGuide: PilgrimageGuideScreen,
  },
  presenters: { hajj_deposit: presentHajjDeposit, hajj_closing: presentHajjClosing },
  worshipActions: [
    { icon: 'bag-suitcase-outline', labelKey: 'hajj.shortcut', link: { screen: 'Hajj' } },
  ],
  WorshipCard: HajjProgressCard,
  ReceiptAction: HajjReceiptAction,
};
