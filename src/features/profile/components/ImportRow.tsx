import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { Dialog } from "../../../components/Dialog";
import { TaskRow } from "../../../components/TaskRow";
import { useCore } from "../../../hooks/useCore";
import { useConfirm, useToast } from "../../../hooks/useFeedback";
import { describeImport } from "../services/consequences";
import {
  importProfile,
  pickProfileFile,
  ProfileFileError,
} from "../services/importProfile";

export function ImportRow() {
  const { t } = useTranslation();
  const core = useCore();
  const confirm = useConfirm();
  const toast = useToast();
  const [fileError, setFileError] = useState<ProfileFileError | null>(null);

  async function importPickedFile() {
    const file = await pickProfileFile(core);
    if (!file) return;
    const confirmed = await confirm({
      title: t("profile.import.question", { name: file.displayName }),
      body: describeImport(t, core.store.get(), file),
      confirm: t("profile.import.confirm"),
      destructive: true,
    });
    if (!confirmed) return;
    await importProfile(core, file);
    const isAdopted = core.store.get().profile?.id === file.profileId;
    toast({
      text: t(isAdopted ? "profile.import.done" : "profile.import.dataOnly"),
    });
  }

  function showFileError(error: unknown) {
    if (!(error instanceof ProfileFileError)) throw error;
    setFileError(error);
  }

  return (
    <>
      <TaskRow
        icon="tray-arrow-down"
        title={t("profile.import.title")}
        description={t("profile.import.description")}
        task={() => importPickedFile().catch(showFileError)}
        testID="profile-import"
      />
      {fileError && (
        <Dialog
          title={fileError.message}
          closeLabel={t("common.ok")}
          onClose={() => setFileError(null)}
          testID="import-error"
        >
          <Text variant="bodyLarge">{fileError.detail}</Text>
        </Dialog>
      )}
    </>
  );
}
