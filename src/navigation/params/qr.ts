export type QrParamList = {
  QrScanner: undefined;
  QrAmount: { payload: string };
};
