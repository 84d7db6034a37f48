import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { AlarmEditScreen } from "../features/alarms/screens/AlarmEditScreen";
import { ActivityScreen } from "../features/groups/screens/ActivityScreen";
import { GroupCreateScreen } from "../features/groups/screens/GroupCreateScreen";
import { GroupDetailScreen } from "../features/groups/screens/GroupDetailScreen";
import { GroupSettingsScreen } from "../features/groups/screens/GroupSettingsScreen";
import { JoinScreen } from "../features/groups/screens/JoinScreen";
import { WillItRingScreen } from "../features/ringing/screens/WillItRingScreen";
import { RosterScreen } from "../features/roster/screens/RosterScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { LicencesScreen } from "../features/settings/screens/LicencesScreen";
import { PrivacyScreen } from "../features/settings/screens/PrivacyScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { SoundsScreen } from "../features/sounds/screens/SoundsScreen";
import { TimerEditScreen } from "../features/timers/screens/TimerEditScreen";
import { CitySearchScreen } from "../features/worldClock/screens/CitySearchScreen";
import type { StackRoutes } from "../models/routes";
import { Tabs } from "./Tabs";
import { useLinks } from "./useLinks";
import { whileOnScreen } from "./WhileOnScreen";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const animation = useReducedMotion() ? "none" : "default";
  useLinks(navigation, ready);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        screenLayout={whileOnScreen}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AlarmEdit" component={AlarmEditScreen} />
        <Stack.Screen name="Roster" component={RosterScreen} />
        <Stack.Screen name="WillItRing" component={WillItRingScreen} />
        <Stack.Screen name="CitySearch" component={CitySearchScreen} />
        <Stack.Screen name="TimerEdit" component={TimerEditScreen} />
        <Stack.Screen name="GroupCreate" component={GroupCreateScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
        <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Sounds" component={SoundsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
