import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { QuietText } from "./QuietText";

interface CalloutProps {
  tone?: "info" | "warning" | "error";
  /** An icon's name, or something such as an avatar. */
  icon: ReactNode;
  title: string;
  body?: string;
  testID?: string;
  /** Its buttons. */
  children?: ReactNode;
}

/** A card that asks for attention. */
export function Callout({
  tone = "info",
  icon,
  title,
  body,
  testID,
  children,
}: CalloutProps) {
  const colors = useColors();
  const accent = {
    info: colors.secondary,
    warning: colors.tertiary,
    error: colors.error,
  }[tone];
  const borderColor = tone === "info" ? colors.outlineVariant : accent;
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
      testID={testID}
    >
      <View style={styles.message}>
        {typeof icon === "string" ? (
          <Icon source={icon} size={24} color={accent} />
        ) : (
          icon
        )}
        <View style={styles.text}>
          <Text variant="titleMedium">{title}</Text>
          {body ? <QuietText>{body}</QuietText> : null}
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card },
  message: { flexDirection: "row", gap: spacing.md, padding: spacing.base },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    margin: spacing.xs,
    marginTop: -spacing.md,
  },
});
