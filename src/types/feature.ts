import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { RootScreenProps, RootStackParamList, ScreenLink, TabName } from '../navigation/types';
import type { Transaction } from '../services/api';
import type { IconName } from './icon';
import type { DetailsKind, Presenter } from './presentation';

export type ScreenMap = {
  [Name in keyof RootStackParamList]?: ComponentType<RootScreenProps<Name>>;
};

export interface Shortcut {
  icon: IconName;
  labelKey: ParseKeys;
  link: ScreenLink;
  isPrimary?: boolean;
}

/** What a feature adds to the app. Each feature's `index.ts` exports one. */
export interface AppFeature {
  /** For a signed-in customer. */
  screens?: ScreenMap;
  signedOutScreens?: ScreenMap;
  /** For an applicant who holds an onboarding session. */
  onboardingScreens?: ScreenMap;
  /** For everyone. */
  publicScreens?: ScreenMap;
  tab?: { name: TabName; icon: IconName; activeIcon: IconName; Screen: ComponentType };
  presenters?: { [Kind in DetailsKind]?: Presenter<Kind> };

  /** Money actions on Home. */
  quickActions?: Shortcut[];
  HomeHeaderAction?: ComponentType;
  HomeCard?: ComponentType;
  /** A pill on the savings account's card. */
  accountAction?: Shortcut;
  profileLinks?: Shortcut[];
  /** A link at the foot of Welcome, to a public screen. */
  welcomeLink?: Shortcut;
  /** Tiles on the Worship tab, for a signed-in customer. */
  worshipActions?: Shortcut[];
  WorshipCard?: ComponentType;
  ReceiptAction?: ComponentType<{ transaction: Transaction }>;

  /** Mounted once inside the navigation container, while signed in. */
  SessionEffect?: ComponentType;
  /** Mounted once inside the navigation container, signed in or not. */
  AppEffect?: ComponentType;
}
