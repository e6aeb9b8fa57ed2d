export type PromotionsParamList = object;
