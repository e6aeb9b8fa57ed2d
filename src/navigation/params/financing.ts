/** `applicationId` names an earlier application whose inputs fill the form. */
type ApplicationFormParams = { applicationId?: string } | undefined;

export type FinancingParamList = {
  GoldPawn: { applicationId?: string; planId?: string } | undefined;
  GoldInstalment: ApplicationFormParams;
  MultipurposeFinancing: ApplicationFormParams;
  VehicleFinancing: ApplicationFormParams;
  FinancingApplications: undefined;
  FinancingApplication: { applicationId: string };
  Financings: undefined;
  InstalmentContract: { contractId: string };
  Pawn: { pawnId: string };
  PawnPartPayment: { pawnId: string };
};
