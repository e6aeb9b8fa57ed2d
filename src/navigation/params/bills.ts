import type { Schemas } from '../../services/api';

/** One customer number at one biller. */
export type BillNumberParams = { billerId: string; customerNumber: string };

export type BillsParamList = {
  Bills: undefined;
  Billers: { category: Schemas['BillerCategory'] };
  BillNumber: { billerId: string };
  BillInquiry: BillNumberParams;
  BillHistory: BillNumberParams;
  SavedBillNumber: BillNumberParams & { suggestedNickname?: string };
};
