export type AuthParamList = {
  Welcome: undefined;
  Activation: undefined;
  SignIn: undefined;
};
