import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import type { MemberStatus } from "../services/entry";
import { statusStyles } from "./statusStyles";

interface StatusLabelProps {
  status: MemberStatus;
  text: string;
}

export function StatusLabel({ status, text }: StatusLabelProps) {
  const color = useColors()[statusStyles[status].color];
  return (
    <View style={styles.label}>
      <Icon source={statusStyles[status].icon} size={18} color={color} />
      <Text variant="labelLarge" style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
