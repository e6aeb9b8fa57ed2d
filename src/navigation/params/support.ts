export type SupportParamList = {
  ReportProblem: { transactionId: string };
  SupportCase: { caseId: string };
  SupportCases: undefined;
};
