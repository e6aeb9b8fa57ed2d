import { accessFeature } from '../components/access';
import { authFeature } from '../components/auth';
import { billsFeature } from '../components/bills';
import { cardFeature } from '../components/card';
import { financingFeature } from '../components/financing';
import { givingFeature } from '../components/giving';
import { hajjFeature } from '../components/hajj';
import { historyFeature } from '../components/history';
import { homeFeature } from '../components/home';
import { investFeature } from '../components/invest';
import { notificationsFeature } from '../components/notifications';
import { onboardingFeature } from '../components/onboarding';
import { paymentFeature } from '../components/payment';
import { profileFeature } from '../components/profile';
import { promotionsFeature } from '../components/promotions';
import { qrFeature } from '../components/qr';
import { supportFeature } from '../components/support';
import { transferFeature } from '../components/transfer';
import { worshipFeature } from '../components/worship';
import type { AppFeature } from '../types/feature';

/** The order here is the order of tabs, quick actions, Home cards and Profile links. */
export const FEATURES: readonly AppFeature[] = [
  homeFeature,
  authFeature,
  onboardingFeature,
  accessFeature,
  paymentFeature,
  transferFeature,
  qrFeature,
  billsFeature,
  historyFeature,
  investFeature,
  financingFeature,
  worshipFeature,
  givingFeature,
  hajjFeature,
  promotionsFeature,
  cardFeature,
  notificationsFeature,
  supportFeature,
  profileFeature,
];
