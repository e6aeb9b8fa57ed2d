export type HistoryParamList = {
  History: undefined;
};
