import type { Group, Member } from "@social-clock/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { QuietText } from "../../../components/QuietText";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { MemberStack } from "../../roster/components/MemberStack";
import { InviteDialog } from "./InviteDialog";

interface GroupSummaryProps {
  group: Group;
  members: Member[];
}

export function GroupSummary({ group, members }: GroupSummaryProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [inviting, setInviting] = useState(false);
  const count = members.length;
  return (
    <View style={styles.summary}>
      <View style={styles.members}>
        <MemberStack
          members={members}
          maxCount={4}
          size={32}
          backgroundColor={colors.surface}
        />
        <QuietText>
          {count === 1
            ? t("groups.detail.alone")
            : t("groups.memberCount", { count })}
        </QuietText>
      </View>
      <Button
        kind="main"
        icon="account-plus-outline"
        label={t("groups.invite.action")}
        onPress={() => setInviting(true)}
        testID="group-invite"
      />
      {inviting && (
        <InviteDialog
          group={group}
          memberCount={count}
          onClose={() => setInviting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: spacing.base,
  },
  members: { flexShrink: 1, gap: spacing.xs },
});
