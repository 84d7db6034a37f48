import { useNavigation } from "@react-navigation/native";
import type { Group } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { QuietText } from "../../../components/QuietText";
import { useSelector } from "../../../hooks/useSelector";
import { limitedFontScale } from "../../../theme/fonts";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { MemberStack } from "../../roster/components/MemberStack";
import { membersOf } from "../services/overview";
import { NextSharedItem } from "./NextSharedItem";

export function GroupCard({ group: { id, name } }: { group: Group }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const members = useSelector((state) => membersOf(state, id));
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => navigation.navigate("GroupDetail", { groupId: id })}
      style={[styles.card, { backgroundColor: colors.surface }]}
      testID="group-card"
    >
      <View style={styles.content}>
        <View style={styles.header}>
          <Text
            variant="titleLarge"
            maxFontSizeMultiplier={limitedFontScale}
            testID="group-title"
          >
            {name}
          </Text>
          <View style={styles.members}>
            <MemberStack
              members={members}
              maxCount={4}
              size={28}
              backgroundColor={colors.surface}
            />
            <QuietText>
              {t("groups.memberCount", { count: members.length })}
            </QuietText>
          </View>
        </View>
        <View
          style={[styles.divider, { backgroundColor: colors.outlineVariant }]}
        />
        <NextSharedItem groupId={id} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  content: { gap: spacing.md, padding: spacing.base },
  header: { gap: spacing.xs },
  members: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  divider: { height: 1 },
});
