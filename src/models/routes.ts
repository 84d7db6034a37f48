import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { linkPrefix } from "@social-clock/contract";

export type TabRoutes = {
  Alarms: undefined;
  WorldClock: undefined;
  Timers: undefined;
  Stopwatch: undefined;
  Groups: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AlarmEdit: { alarmId?: string; groupId?: string } | undefined;
  Roster: { alarmId: string };
  WillItRing: undefined;
  CitySearch: undefined;
  TimerEdit: { presetId?: string; groupId?: string } | undefined;
  GroupCreate: undefined;
  Join: { code?: string } | undefined;
  GroupDetail: { groupId: string };
  GroupSettings: { groupId: string };
  Activity: { groupId: string };
  Sounds: { groupId?: string } | undefined;
  Settings: undefined;
  About: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const tabPaths = {
  Alarms: "alarms",
  WorldClock: "world-clock",
  Timers: "timers",
  Stopwatch: "stopwatch",
  Groups: "groups",
} satisfies Record<keyof TabRoutes, string>;

export function tabLink(tab: keyof TabRoutes): string {
  return linkPrefix + tabPaths[tab];
}

export function groupLink(groupId: string): string {
  return `${linkPrefix}group/${groupId}`;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
