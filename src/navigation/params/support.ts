export type SupportParamList = object;
