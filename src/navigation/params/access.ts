export type AccessParamList = object;
