export type AccessParamList = {
  Lock: undefined;
  ForgotPin: undefined;
  Recovery: undefined;
  ChangePin: undefined;
  ChangeContact: { contact: 'phone' | 'email' };
};
