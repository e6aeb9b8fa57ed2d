import type { AppFeature } from '../../types/feature';
import { CardActivationScreen } from './CardActivationScreen';
import { CardDashboardScreen } from './CardDashboardScreen';
import { CardPaymentScreen } from './CardPaymentScreen';
import { CardPinScreen } from './CardPinScreen';
import { CardStatementScreen } from './CardStatementScreen';
import { CardStatementsScreen } from './CardStatementsScreen';
import { CardTermsScreen } from './CardTermsScreen';
import { CardHomeRow } from './components/CardHomeRow';
import { presentCardPayment } from './presentCardPayment';

export const cardFeature: AppFeature = {
  screens: {
    CardDashboard: CardDashboardScreen,
    CardActivation: CardActivationScreen,
    CardPayment: CardPaymentScreen,
    CardPin: CardPinScreen,
    CardStatements: CardStatementsScreen,
    CardStatement: CardStatementScreen,
    CardTerms: CardTermsScreen,
  },
  presenters: { card_payment: presentCardPayment },
  HomeCard: CardHomeRow,
  profileLinks: [
    { icon: 'credit-card-outline', labelKey: 'card.title', link: { screen: 'CardDashboard' } },
  ],
};
