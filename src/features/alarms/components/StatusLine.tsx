import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { spacing, touchSize } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import type { StatusMessage } from "../services/status";

interface StatusLineProps extends StatusMessage {
  /** For a line that is a direct child of a card. */
  padded?: boolean;
  /** A trailing button. */
  children?: ReactNode;
}

export function StatusLine({
  icon,
  text,
  tone,
  padded,
  children,
}: StatusLineProps) {
  const colors = useColors();
  const color = tone
    ? { warning: colors.tertiary, error: colors.error }[tone]
    : colors.onSurfaceVariant;
  return (
    <View style={[styles.line, padded && styles.padded]}>
      <Icon source={icon} size={20} color={color} />
      <Text variant="bodyMedium" style={[styles.text, { color }]}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  padded: {
    minHeight: touchSize,
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    marginBottom: spacing.xs,
    paddingLeft: spacing.base,
    paddingRight: spacing.xs,
  },
  // `flexBasis` moves the button to its own line when large text leaves too little width.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
});
