import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccessParamList } from './params/access';
import type { AuthParamList } from './params/auth';
import type { BillsParamList } from './params/bills';
import type { CardParamList } from './params/card';
import type { FinancingParamList } from './params/financing';
import type { GivingParamList } from './params/giving';
import type { HajjParamList } from './params/hajj';
import type { HistoryParamList } from './params/history';
import type { InvestParamList } from './params/invest';
import type { NotificationsParamList } from './params/notifications';
import type { OnboardingParamList } from './params/onboarding';
import type { ProfileParamList } from './params/profile';
import type { QrParamList } from './params/qr';
import type { SupportParamList } from './params/support';
import type { TransferParamList } from './params/transfer';
import type { WorshipParamList } from './params/worship';
import type { CoreParamList, TabParamList } from './params/core';

type FeatureParamLists = CoreParamList &
  AccessParamList &
  AuthParamList &
  BillsParamList &
  CardParamList &
  FinancingParamList &
  GivingParamList &
  HajjParamList &
  HistoryParamList &
  InvestParamList &
  NotificationsParamList &
  OnboardingParamList &
  ProfileParamList &
  QrParamList &
  SupportParamList &
  TransferParamList &
  WorshipParamList;

export type RootStackParamList = { [Name in keyof FeatureParamLists]: FeatureParamLists[Name] };

export type { TabParamList };
export type TabName = keyof TabParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** A screen of the root stack with its parameters. */
export type ScreenLink = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { screen: Name; params?: RootStackParamList[Name] }
    : { screen: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];
