import {
  EditPolicy,
  type Group,
  GroupName,
  limits,
  printInviteCode,
} from "@social-clock/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../../../components/ChoiceRow";
import { NameDialog } from "../../../components/NameDialog";
import { Row } from "../../../components/Row";
import { TaskRow } from "../../../components/TaskRow";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";

export function OwnerRows({ group }: { group: Group }) {
  const groupId = group.id;
  const { t } = useTranslation();
  const { sync } = useCore();
  const attempt = useAttempt();
  const [renaming, setRenaming] = useState(false);
  const [sending, setSending] = useState<EditPolicy | null>(null);

  async function setPolicy(editPolicy: EditPolicy) {
    setSending(editPolicy);
    await attempt(() => sync.call("updateGroup", { groupId, editPolicy }));
    setSending(null);
  }

  return (
    <>
      <Row
        icon="rename-outline"
        title={t("groups.name")}
        description={group.name}
        onPress={() => setRenaming(true)}
        testID="group-rename"
      />
      <ChoiceRow
        icon="pencil-lock-outline"
        title={t("groups.policy.title")}
        value={sending ?? group.editPolicy}
        options={EditPolicy.options.map((value) => ({
          value,
          label: t(`groups.policy.${value}`),
          description: t(`groups.policy.${value}Hint`),
        }))}
        disabled={sending !== null}
        onChange={setPolicy}
        testID="edit-policy"
      />
      <TaskRow
        icon="ticket-outline"
        title={t("groups.settings.newCode.title")}
        description={printInviteCode(group.inviteCode)}
        question={{
          title: t("groups.settings.newCode.question"),
          body: t("groups.settings.newCode.body"),
          confirm: t("groups.settings.newCode.confirm"),
        }}
        task={() => sync.call("regenerateCode", { groupId })}
        testID="regenerate-code"
      />
      {renaming && (
        <NameDialog
          title={t("groups.settings.rename")}
          label={t("groups.name")}
          name={group.name}
          schema={GroupName}
          limit={limits.groupNameLength}
          onSave={(name) => sync.call("updateGroup", { groupId, name })}
          onClose={() => setRenaming(false)}
          testID="rename"
        />
      )}
    </>
  );
}
