import type { ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { column, spacing } from "../../../theme/spacing";

interface RingLayoutProps {
  /** Stay in view while `children` scroll: below them in portrait, beside them in landscape. */
  actions: ReactNode;
  testID: string;
  children: ReactNode;
}

/** A tabular digit's width in Outfit, as a fraction of the font size. */
const digitWidthRatio = 0.6;

/** The largest font size at which `characterCount` digits fit on one line of the details pane. */
export function useDigitSize(characterCount: number): number {
  const { width, height } = useWindowDimensions();
  const paneWidth = Math.min(
    width > height ? width / 2 : width,
    column.maxWidth,
  );
  return Math.floor(
    (paneWidth - 2 * spacing.base) / (characterCount * digitWidthRatio),
  );
}

export function RingLayout({ actions, testID, children }: RingLayoutProps) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.fill, isLandscape && styles.row]} testID={testID}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        style={styles.fill}
        contentContainerStyle={styles.details}
      >
        {children}
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={isLandscape ? styles.fill : styles.footer}
        contentContainerStyle={styles.actions}
        testID="answer-controls"
      >
        {actions}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  details: {
    ...column,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.base,
    padding: spacing.base,
  },
  footer: { flexGrow: 0, flexShrink: 0, minHeight: "42%", maxHeight: "75%" },
  actions: {
    ...column,
    maxWidth: 480,
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.base,
  },
});
