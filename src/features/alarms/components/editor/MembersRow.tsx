import { isFor, type Member } from "@social-clock/contract";
import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../../components/Button";
import { Dialog } from "../../../../components/Dialog";
import { MemberAvatar } from "../../../../components/MemberAvatar";
import { OptionRow, Row } from "../../../../components/Row";
import { useSelector } from "../../../../hooks/useSelector";
import { spacing } from "../../../../theme/spacing";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";
import { describeNames } from "../../services/alarmText";
import { selectMembers } from "../../services/members";

interface MembersDialogProps {
  members: Member[];
  /** Null selects all present and future members. */
  initialMemberIds: string[] | null;
  onConfirm(memberIds: string[] | null): void;
  onClose(): void;
}

function MembersDialog({
  members,
  initialMemberIds,
  onConfirm,
  onClose,
}: MembersDialogProps) {
  const { t } = useTranslation();
  const [memberIds, setMemberIds] = useState(initialMemberIds);
  const selectedIds = members
    .map(({ id }) => id)
    .filter((id) => isFor({ memberIds }, id));
  const isEmpty = selectedIds.length === 0;

  return (
    <Dialog
      title={t("alarms.edit.members.title")}
      holds="rows"
      isEdited={!isEqual(memberIds, initialMemberIds)}
      onClose={onClose}
      actions={
        <Button
          label={t("common.done")}
          disabled={isEmpty}
          onPress={() => onConfirm(memberIds)}
          testID="alarm-members-done"
        />
      }
      testID="alarm-members-dialog"
    >
      <View style={styles.options}>
        <OptionRow
          role="checkbox"
          icon="account-group-outline"
          title={t("alarms.edit.members.all")}
          description={t(
            isEmpty
              ? "alarms.edit.members.none"
              : "alarms.edit.members.allDescription",
          )}
          checked={memberIds === null}
          onChange={(checked) => setMemberIds(checked ? null : [])}
          testID="alarm-members-all"
        />
        {members.map((member) => (
          <OptionRow
            key={member.id}
            role="checkbox"
            icon={<MemberAvatar member={member} size={24} />}
            title={member.displayName}
            checked={selectedIds.includes(member.id)}
            onChange={(checked) =>
              setMemberIds(
                checked
                  ? [...selectedIds, member.id]
                  : selectedIds.filter((id) => id !== member.id),
              )
            }
            testID="alarm-member"
          />
        ))}
      </View>
    </Dialog>
  );
}

export function MembersRow({ draft, onChange, disabled }: DraftFieldProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const members = useSelector((state) => selectMembers(state, draft.groupId));
  const selectedNames = describeNames(
    t,
    members.filter(({ id }) => isFor(draft, id)),
  );

  return (
    <>
      <Row
        icon="account-check-outline"
        title={t("alarms.edit.members.title")}
        description={
          draft.memberIds
            ? selectedNames || t("alarms.edit.members.none")
            : t("alarms.edit.members.all")
        }
        onPress={() => setDialogOpen(true)}
        disabled={disabled}
        testID="alarm-members"
      />
      {isDialogOpen && (
        <MembersDialog
          members={members}
          initialMemberIds={draft.memberIds}
          onClose={() => setDialogOpen(false)}
          onConfirm={(memberIds) => {
            setDialogOpen(false);
            onChange({ memberIds });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.sm },
});
