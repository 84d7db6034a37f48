import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface EmptyStateProps {
  icon: string;
  title: string;
  body: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.empty}>
      <View style={styles.picture}>
        <View
          style={[styles.sun, { backgroundColor: colors.primaryContainer }]}
        >
          <Icon source={icon} size={48} color={colors.primary} />
        </View>
        <View style={[styles.horizon, { backgroundColor: colors.primary }]} />
      </View>
      <Text variant="headlineSmall" style={styles.text}>
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        style={[styles.text, { color: colors.onSurfaceVariant }]}
      >
        {body}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.base,
  },
  picture: { alignItems: "center", marginBottom: spacing.base },
  sun: {
    width: 144,
    height: 88,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.md,
    borderTopLeftRadius: 72,
    borderTopRightRadius: 72,
  },
  horizon: { width: 192, height: 3, borderRadius: radius.pill },
  text: { width: "100%", maxWidth: 360, textAlign: "center" },
  actions: { maxWidth: "100%", gap: spacing.sm, marginTop: spacing.base },
});
