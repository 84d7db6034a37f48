import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";

export function GroupBadge({ name }: { name: string }) {
  const { secondaryContainer: backgroundColor, onSecondaryContainer: color } =
    useColors();
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon source="account-group" size={16} color={color} />
      <Text
        variant="labelLarge"
        numberOfLines={1}
        style={[styles.name, { color }]}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
