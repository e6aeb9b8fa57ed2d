export type WorshipParamList = object;
