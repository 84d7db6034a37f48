import type { Member } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dialog } from "../../../components/Dialog";
import { TaskRow } from "../../../components/TaskRow";
import { useCore } from "../../../hooks/useCore";
import { spacing } from "../../../theme/spacing";

interface MemberDialogProps {
  groupId: string;
  member: Member;
  onClose(): void;
}

export function MemberDialog({ groupId, member, onClose }: MemberDialogProps) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const name = member.displayName;
  const target = { groupId, profileId: member.id };
  const role = member.role === "admin" ? "member" : "admin";
  const asked = (action: "handOver" | "remove") => ({
    title: t(`groups.member.${action}.title`),
    question: {
      title: t(`groups.member.${action}.question`, { name }),
      body: t(`groups.member.${action}.body`, { name }),
      confirm: t(`groups.member.${action}.confirm`),
      destructive: true,
    },
  });

  return (
    <Dialog title={name} holds="rows" onClose={onClose} testID="member-dialog">
      <View style={styles.rows}>
        <TaskRow
          icon={
            role === "admin" ? "shield-account-outline" : "shield-off-outline"
          }
          title={t(`groups.member.make.${role}`)}
          description={t("groups.member.adminHint")}
          task={() => sync.call("setRole", { ...target, role }).then(onClose)}
          testID="member-role"
        />
        <TaskRow
          {...asked("handOver")}
          icon="crown-outline"
          task={() => sync.call("handOver", target).then(onClose)}
          testID="member-hand-over"
        />
        <TaskRow
          {...asked("remove")}
          danger
          icon="account-remove-outline"
          task={() => sync.call("removeMember", target)}
          testID="member-remove"
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: spacing.sm } });
