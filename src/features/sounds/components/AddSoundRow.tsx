import { limits } from "@social-clock/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import { type PickedSound, pickSound } from "../services/addSound";
import { AddSoundDialog } from "./AddSoundDialog";

interface AddSoundRowProps {
  /** The group to upload to. Null keeps the file on this phone. */
  groupId: string | null;
  onAdded?(soundId: string): void;
}

export function AddSoundRow({ groupId, onAdded }: AddSoundRowProps) {
  const { t } = useTranslation();
  const core = useCore();
  const picking = useTask();
  const [picked, setPicked] = useState<PickedSound | null>(null);
  const kind = groupId ? "upload" : "add";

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
        <AddSoundDialog
          key={picked.id}
          picked={picked}
          onAdded={onAdded}
          onClose={() => setPicked(null)}
        />
      )}
    </>
  );
}
