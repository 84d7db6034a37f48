import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import { Provider as AtomsProvider } from "jotai";
import { type ComponentProps, type ReactNode, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { Appearance, StatusBar, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { createAtoms } from "../atoms/stateAtoms";
import type { Core } from "../core/core";
import { useSelector } from "../hooks/useSelector";
import { darkTheme, lightTheme } from "../theme/theme";

// An icon is never the only label, so screen readers skip them all.
const paperSettings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      color={color}
      size={size}
    />
  ),
};

function Themed({ children }: { children: ReactNode }) {
  const choice = useSelector((state) => state.settings.theme);
  const system = useColorScheme();
  const dark = (choice === "system" ? system : choice) === "dark";

  // So that the system's pickers and keyboard match. A browser has no such call.
  useEffect(
    () =>
      Appearance.setColorScheme?.(choice === "system" ? "unspecified" : choice),
    [choice],
  );

  return (
    <PaperProvider
      theme={dark ? darkTheme : lightTheme}
      settings={paperSettings}
    >
      <StatusBar barStyle={dark ? "light-content" : "dark-content"} />
      {children}
    </PaperProvider>
  );
}

interface AppProviderProps {
  core: Core;
  children: ReactNode;
}

export function AppProvider({ core, children }: AppProviderProps) {
  const { atoms, follow } = useMemo(() => createAtoms(core), [core]);
  useEffect(follow, [follow]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AtomsProvider store={atoms}>
          <I18nextProvider i18n={core.i18n}>
            <Themed>{children}</Themed>
          </I18nextProvider>
        </AtomsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
