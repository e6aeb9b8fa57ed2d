export type HajjParamList = object;
