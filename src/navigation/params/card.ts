export type CardParamList = object;
