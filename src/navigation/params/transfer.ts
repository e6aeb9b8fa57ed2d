export type TransferParamList = object;
