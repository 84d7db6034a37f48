import { DisplayName, limits } from "@social-clock/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { NameDialog } from "../../../components/NameDialog";
import { QuietText } from "../../../components/QuietText";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { TaskRow } from "../../../components/TaskRow";
import { useCore } from "../../../hooks/useCore";
import { useConfirm, useToast } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { describeDeletion } from "../services/consequences";
import { exportProfile } from "../services/exportProfile";
import { renameProfile } from "../services/profile";
import { ImportRow } from "./ImportRow";

export function ProfileSection() {
  const { t } = useTranslation();
  const core = useCore();
  const confirm = useConfirm();
  const toast = useToast();
  const profile = useSelector((state) => state.profile);
  const [renaming, setRenaming] = useState(false);

  async function askAndDelete() {
    // The groups that the question names must be those of this moment.
    if (!(await core.sync.refresh()))
      return toast({ text: t("common.failure.unreachable") });
    const agreed = await confirm({
      title: t("profile.delete.question"),
      body: describeDeletion(t, core.store.get()),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    await core.sync.deleteProfile();
    toast({ text: t("profile.delete.done") });
  }

  return (
    <Section title={t("profile.title")}>
      <Row
        icon={<MemberAvatar member={profile} size={24} />}
        title={t("profile.name.title")}
        description={profile?.displayName}
        onPress={() => setRenaming(true)}
        testID="profile-name"
      />
      <TaskRow
        icon="export-variant"
        title={t("profile.export.title")}
        description={t("profile.export.description")}
        question={{
          title: t("profile.export.question"),
          body: t("profile.export.warning"),
          confirm: t("profile.export.confirm"),
        }}
        task={() => exportProfile(core)}
        testID="profile-export"
      />
      <ImportRow />
      <TaskRow
        danger
        icon="account-remove-outline"
        title={t("profile.delete.title")}
        task={askAndDelete}
        testID="profile-delete"
      />
      {renaming && (
        <NameDialog
          title={t("profile.name.title")}
          label={t("profile.name.label")}
          name={profile?.displayName ?? ""}
          schema={DisplayName}
          limit={limits.displayNameLength}
          onSave={(name) => renameProfile(core, name)}
          onClose={() => setRenaming(false)}
          testID="display-name"
        >
          <QuietText>{t("profile.name.hint")}</QuietText>
        </NameDialog>
      )}
    </Section>
  );
}
