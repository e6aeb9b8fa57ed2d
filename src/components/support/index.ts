import type { AppFeature } from '../../types/feature';
import { ReportAction } from './components/ReportAction';
import { ReportProblemScreen } from './ReportProblemScreen';
import { SupportCaseScreen } from './SupportCaseScreen';
import { SupportCasesScreen } from './SupportCasesScreen';

export const supportFeature: AppFeature = {
  screens: {
    ReportProblem: ReportProblemScreen,
    SupportCase: SupportCaseScreen,
    SupportCases: SupportCasesScreen,
  },
  ReceiptAction: ReportAction,
  profileLinks: [
    {
      icon: 'message-alert-outline',
      labelKey: 'support.listTitle',
      link: { screen: 'SupportCases' },
    },
  ],
};
