import { type ReactNode, useEffect } from "react";
import {
  BackHandler,
  Keyboard,
  Platform,
  StatusBar,
  StyleSheet,
  View,
} from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { night, sunrise } from "../../../theme/colors";
import { darkTheme } from "../../../theme/theme";

const glowDiameters = [1040, 760, 480];

/** A full-screen layer in the dark theme. It dismisses the keyboard and consumes Android's back button. */
export function DarkOverlay({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return undefined;
    // The newest listener runs first, so the covered navigator and dialogs never get the event.
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => true,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar barStyle="light-content" />
      <View accessibilityViewIsModal style={styles.overlay}>
        {glowDiameters.map((diameter) => (
          <View
            key={diameter}
            style={[
              styles.glow,
              {
                width: diameter,
                height: diameter,
                bottom: -diameter * 0.6,
                borderRadius: diameter / 2,
              },
            ]}
          />
        ))}
        <View style={[styles.safeArea, insets]}>{children}</View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    overflow: "hidden",
    backgroundColor: night,
  },
  glow: { position: "absolute", opacity: 0.05, backgroundColor: sunrise },
  safeArea: { position: "absolute" },
});
