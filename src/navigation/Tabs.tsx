import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomNavigation } from "react-native-paper";

import { AlarmsScreen } from "../features/alarms/screens/AlarmsScreen";
import { GroupsScreen } from "../features/groups/screens/GroupsScreen";
import { StopwatchScreen } from "../features/stopwatch/screens/StopwatchScreen";
import { TimersScreen } from "../features/timers/screens/TimersScreen";
import { WorldClockScreen } from "../features/worldClock/screens/WorldClockScreen";
import type { TabRoutes } from "../models/routes";
import { useColors } from "../theme/theme";
import { whileOnScreen } from "./WhileOnScreen";

const Tab = createBottomTabNavigator<TabRoutes>();

const tabs = [
  { key: "Alarms", screen: AlarmsScreen, focusedIcon: "alarm" },
  { key: "WorldClock", screen: WorldClockScreen, focusedIcon: "earth" },
  { key: "Timers", screen: TimersScreen, focusedIcon: "timer-sand" },
  {
    key: "Stopwatch",
    screen: StopwatchScreen,
    focusedIcon: "timer",
    unfocusedIcon: "timer-outline",
  },
  {
    key: "Groups",
    screen: GroupsScreen,
    focusedIcon: "account-group",
    unfocusedIcon: "account-group-outline",
  },
] as const;

function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const routes = tabs.map((tab) => {
    const title = t(`common.tabs.${tab.key}`);
    return {
      ...tab,
      title,
      accessibilityLabel: title,
      testID: `tab-${tab.key}`,
    };
  });
  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes }}
      onTabPress={({ route }) => navigation.navigate(route.key)}
      safeAreaInsets={insets}
      compact
      activeColor={colors.onPrimaryContainer}
      activeIndicatorStyle={[
        styles.indicator,
        { backgroundColor: colors.primaryContainer },
      ]}
    />
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <BottomBar {...props} />}
      screenLayout={whileOnScreen}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ key, screen }) => (
        <Tab.Screen key={key} name={key} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // Paper's width of 64 touches the screen's edge at 320 dp.
  indicator: { width: 56 },
});
