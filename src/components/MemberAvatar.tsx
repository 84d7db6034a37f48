import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { memberColor, night } from "../theme/colors";
import { fontFamily } from "../theme/fonts";
import { radius } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface MemberAvatarProps {
  /** Null for someone whose profile is gone. */
  member: { id: string; displayName: string } | null;
  size?: number;
}

/** Screen readers skip it: the name always stands beside it or in a label. */
export function MemberAvatar({ member, size = 36 }: MemberAvatarProps) {
  const colors = useColors();
  const backgroundColor = member
    ? memberColor(member.id)
    : colors.surfaceVariant;
  const [initial = ""] = member?.displayName ?? "";
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {member ? (
        <Text
          allowFontScaling={false}
          style={[styles.initial, { fontSize: size * 0.48 }]}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon
          source="account-outline"
          size={size * 0.6}
          color={colors.onSurfaceVariant}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  initial: { color: night, fontFamily: fontFamily.semiBold, letterSpacing: 0 },
});
