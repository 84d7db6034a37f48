import { limits, SoundName } from "@social-clock/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Bar } from "react-native-progress";

import { NameDialog } from "../../../components/NameDialog";
import { QuietText } from "../../../components/QuietText";
import { Row } from "../../../components/Row";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import { useColors } from "../../../theme/theme";
import {
  addSound,
  discardSound,
  type PickedSound,
  pickSound,
} from "../services/addSound";

interface AddSoundRowProps {
  /** The group to upload to. Null keeps the file on this phone. */
  groupId: string | null;
  onAdded?(soundId: string): void;
}

export function AddSoundRow({ groupId, onAdded }: AddSoundRowProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const picking = useTask();
  const [picked, setPicked] = useState<PickedSound | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const kind = groupId ? "upload" : "add";

  useEffect(
    () => () => {
      if (picked) discardSound(core, picked.file);
    },
    [core, picked],
  );

  async function add(sound: PickedSound) {
    if (groupId) setProgress(0);
    await addSound(core, sound, setProgress).finally(() => setProgress(null));
    onAdded?.(sound.id);
  }

  return (
    <>
      <Row
        icon={groupId ? "tray-arrow-up" : "plus"}
        title={t(`sounds.${kind}.title`)}
        description={t(`sounds.${kind}.description`, limits)}
        disabled={picking.busy}
        onPress={() =>
          picking.run(async () => setPicked(await pickSound(core, groupId)))
        }
        testID={`sound-${kind}`}
      />
      {picked && (
        <NameDialog
          title={t(`sounds.${kind}.title`)}
          label={t("sounds.name")}
          name={picked.name}
          schema={SoundName}
          limit={limits.soundNameLength}
          saveLabel={t(`sounds.${kind}.confirm`)}
          onSave={(name) => add({ ...picked, name })}
          onClose={() => setPicked(null)}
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
      )}
    </>
  );
}
