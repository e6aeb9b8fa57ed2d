import type { AppFeature } from '../../types/feature';
import { BondOrderScreen } from './bonds/BondOrderScreen';
import { BondSeriesScreen } from './bonds/BondSeriesScreen';
import { BondsScreen } from './bonds/BondsScreen';
import { bondPresenters } from './bonds/presenters';
import { DepositScreen } from './deposits/DepositScreen';
import { DepositsScreen } from './deposits/DepositsScreen';
import { NewDepositScreen } from './deposits/NewDepositScreen';
import { depositPresenters } from './deposits/presenters';
import { FundPurchaseScreen } from './funds/FundPurchaseScreen';
import { FundRedemptionScreen } from './funds/FundRedemptionScreen';
import { FundScreen } from './funds/FundScreen';
import { FundsScreen } from './funds/FundsScreen';
import { fundPresenters } from './funds/presenters';
import { RiskProfileScreen } from './funds/RiskProfileScreen';
import { GoldScreen } from './gold/GoldScreen';
import { GoldTradeScreen } from './gold/GoldTradeScreen';
import { goldPresenters } from './gold/presenters';
import { InvestScreen } from './portfolio/InvestScreen';

export const investFeature: AppFeature = {
  tab: { name: 'Invest', icon: 'chart-box-outline', activeIcon: 'chart-box', Screen: InvestScreen },
  screens: {
    Gold: GoldScreen,
    GoldTrade: GoldTradeScreen,
    Bonds: BondsScreen,
    BondSeries: BondSeriesScreen,
    BondOrder: BondOrderScreen,
    Deposits: DepositsScreen,
    NewDeposit: NewDepositScreen,
    Deposit: DepositScreen,
    Funds: FundsScreen,
    Fund: FundScreen,
    FundPurchase: FundPurchaseScreen,
    FundRedemption: FundRedemptionScreen,
    RiskProfile: RiskProfileScreen,
  },
  presenters: { ...goldPresenters, ...bondPresenters, ...depositPresenters, ...fundPresenters },
};
