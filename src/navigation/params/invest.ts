export type InvestParamList = object;
