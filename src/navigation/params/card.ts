export type CardParamList = {
  CardDashboard: undefined;
  CardActivation: undefined;
  CardPayment: undefined;
  CardPin: undefined;
  CardStatements: undefined;
  CardStatement: { statementId: string };
  CardTerms: undefined;
};
