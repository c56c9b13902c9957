import type { UserRole } from '@inlay/core/rules/enums';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from '@/app/navigation/routes/account';
import type { MessageParams } from '@/app/navigation/routes/messages';
import type { PayoutParams } from '@/app/navigation/routes/payouts';
import type { PostingParams } from '@/app/navigation/routes/postings';
import type { ProfileParams } from '@/app/navigation/routes/profiles';
import type { SearchParams } from '@/app/navigation/routes/search';
import type { ShiftParams } from '@/app/navigation/routes/shifts';
import type { IconName } from '@/components/Icon';

export const TAB_NAMES = {
  worker: ['Calendar', 'Search', 'MyShifts', 'Messages', 'MyPage'],
  clinic: ['Postings', 'Applicants', 'WorkedShifts', 'Messages', 'ClinicProfile'],
} as const;

export type TabName = (typeof TAB_NAMES)[UserRole][number];
export type TabParams = Record<TabName, undefined>;

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  ProfileParams &
  PostingParams &
  SearchParams &
  ShiftParams &
  MessageParams &
  PayoutParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

/** `setup` is a signed-in account that has no profile yet. */
export type Audience = 'guest' | 'setup' | UserRole;

export type ScreenDefinition = {
  [Name in keyof RootParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    audiences: Audience[];
  };
}[keyof RootParams];

export interface TabDefinition {
  name: TabName;
  component: ComponentType;
  icon: IconName;
  useBadgeCount?: () => number;
  /** How a screen reader describes the count. */
  badgeKind?: 'waiting' | 'unread';
}

export interface FeatureRoutes {
  tabs: TabDefinition[];
  screens: ScreenDefinition[];
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
