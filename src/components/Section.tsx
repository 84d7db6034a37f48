import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { QuietText } from "./QuietText";

interface SectionProps {
  title?: string;
  /** Small print below the card. */
  note?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="titleSmall"
      style={[styles.inset, { color: useColors().primary }]}
    >
      {children}
    </Text>
  );
}

/** Rows grouped on one card. */
export function Section({ title, note, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View style={[styles.card, { backgroundColor: useColors().surface }]}>
        {children}
      </View>
      {note ? <QuietText style={styles.inset}>{note}</QuietText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { marginHorizontal: spacing.xs },
  card: { borderRadius: radius.card, overflow: "hidden" },
});
