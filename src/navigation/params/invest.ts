export type InvestParamList = {
  Gold: undefined;
  GoldTrade: { side: 'buy' | 'sell' };
  Bonds: undefined;
  BondSeries: { seriesId: string };
  BondOrder: { orderId: string };
  Deposits: undefined;
  NewDeposit: undefined;
  Deposit: { depositId: string };
  Funds: undefined;
  Fund: { fundId: string };
  FundPurchase: { fundId: string };
  FundRedemption: { fundId: string };
  /** With `fundId`, the questionnaire leads on to that fund's purchase. */
  RiskProfile: { fundId: string } | undefined;
};
