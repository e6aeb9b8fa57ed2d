import type { AppFeature } from '../../types/feature';
import { PayAgainButton } from './components/PayAgainButton';
import { HistoryScreen } from './HistoryScreen';
import { StatementsScreen } from './StatementsScreen';

export const historyFeature: AppFeature = {
  screens: { History: HistoryScreen, Statements: StatementsScreen },
  profileLinks: [
    {
      icon: 'file-document-outline',
      labelKey: 'history.statements.title',
      link: { screen: 'Statements' },
    },
  ],
  ReceiptAction: PayAgainButton,
};
