import type { ScreenLink } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import type { IconName } from '../../types/icon';

export const DESTINATIONS: Record<
  Schemas['PromotionDestination'],
  { icon: IconName; link: ScreenLink }
> = {
  invest_tab: { icon: 'gold', link: { screen: 'Tabs', params: { screen: 'Invest' } } },
  financing_tab: { icon: 'hand-coin', link: { screen: 'Tabs', params: { screen: 'Financing' } } },
  worship_tab: { icon: 'mosque', link: { screen: 'Tabs', params: { screen: 'Worship' } } },
  transfer: { icon: 'send', link: { screen: 'Transfer' } },
  qr_pay: { icon: 'qrcode-scan', link: { screen: 'QrScanner' } },
  bills: { icon: 'receipt-text', link: { screen: 'Bills' } },
  add_money: { icon: 'wallet-plus', link: { screen: 'AddMoney' } },
  credit_card: { icon: 'credit-card', link: { screen: 'CardDashboard' } },
};
