export type FinancingParamList = object;
