import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Invest: undefined;
  Financing: undefined;
  Worship: undefined;
  Profile: undefined;
};

export type CoreParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Processing: { idempotencyKey: string };
  Receipt: { transactionId: string };
};
