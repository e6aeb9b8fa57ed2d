export type HistoryParamList = {
  History: { accountId?: string } | undefined;
  Statements: { accountId?: string } | undefined;
};
