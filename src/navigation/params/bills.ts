export type BillsParamList = object;
