export type GivingParamList = object;
