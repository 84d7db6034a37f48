import { limits, SoundName } from "@social-clock/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Bar } from "react-native-progress";

import { NameDialog } from "../../../components/NameDialog";
import { QuietText } from "../../../components/QuietText";
import { useCore } from "../../../hooks/useCore";
import { useColors } from "../../../theme/theme";
import { addSound, discardSound, type PickedSound } from "../services/addSound";

interface AddSoundDialogProps {
  picked: PickedSound;
  onAdded?(soundId: string): void;
  onClose(): void;
}

/** Asks for a name for `picked` and adds it. Closing the dialog during an upload cancels the upload. */
export function AddSoundDialog({
  picked,
  onAdded,
  onClose,
}: AddSoundDialogProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const [progress, setProgress] = useState<number | null>(null);
  const [controller] = useState(() => new AbortController());
  const { signal } = controller;
  const kind = picked.groupId ? "upload" : "add";

  useEffect(
    () => () => {
      discardSound(core, picked.file);
    },
    [core, picked],
  );

  async function saveSound(name: string) {
    if (picked.groupId) setProgress(0);
    try {
      await addSound(
        core,
        { ...picked, name },
        { signal, onProgress: setProgress },
      );
    } finally {
      setProgress(null);
    }
    if (!signal.aborted) onAdded?.(picked.id);
  }

  function closeDialog() {
    // NameDialog calls this again when a cancelled upload ends.
    if (signal.aborted) return;
    controller.abort();
    onClose();
  }

  return (
    <NameDialog
      title={t(`sounds.${kind}.title`)}
      label={t("sounds.name")}
      name={picked.name}
      schema={SoundName}
      limit={limits.soundNameLength}
      saveLabel={t(`sounds.${kind}.confirm`)}
      onSave={saveSound}
      onClose={closeDialog}
      testID="sound-name"
    >
      <QuietText>{t(`sounds.${kind}.note`)}</QuietText>
      {progress !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={t("sounds.upload.progress")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
        >
          <Bar
            animated={false}
            progress={progress}
            width={null}
            borderWidth={0}
            color={colors.primary}
            unfilledColor={colors.surfaceVariant}
          />
        </View>
      )}
    </NameDialog>
  );
}
