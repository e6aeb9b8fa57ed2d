export type HajjParamList = {
  Hajj: undefined;
  HajjDeposit: undefined;
  HajjPlan: undefined;
  HajjRuns: undefined;
  PilgrimagePackages: undefined;
  PilgrimageGuide: undefined;
};
