export type ProfileParamList = object;
