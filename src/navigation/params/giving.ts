import type { Schemas } from '../../services/api';

export type GivingParamList = {
  Giving: undefined;
  Campaign: { campaignId: string };
  InstitutionGiving: { purpose: 'infaq' | 'charity'; institutionId?: string };
  Zakat: undefined;
  ZakatResult: Schemas['ZakatDeclaration'];
  ZakatHistory: undefined;
};
