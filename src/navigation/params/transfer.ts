/** Whether a new recipient is about to be paid, or only saved. */
export type RecipientPurpose = 'transfer' | 'save';

export type TransferParamList = {
  Transfer: undefined;
  RecipientBank: { purpose: RecipientPurpose };
  RecipientAccount: { purpose: RecipientPurpose; bankCode: string };
  TransferAmount: { bankCode: string; accountNumber: string; amount?: number; note?: string };
  Beneficiaries: undefined;
  Beneficiary: { beneficiaryId: string };
  AddMoney: undefined;
};
