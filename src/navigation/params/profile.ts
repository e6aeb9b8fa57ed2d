export type ProfileParamList = {
  PersonalData: undefined;
  SignedInDevice: undefined;
  Licences: undefined;
};
