import type { Schemas } from '../../services/api';

export type Biller = Schemas['BillerResponse'];
export type BillerCategory = Schemas['BillerCategory'];
export type BillInquiry = Schemas['BillInquiryResponse'];
export type BillItem = Schemas['BillItemResponse'];
export type BillSelection = Schemas['BillSelection'];
export type SavedBillNumber = Schemas['SavedBillNumberResponse'];
