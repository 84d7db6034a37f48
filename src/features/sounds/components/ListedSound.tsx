import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { mayManageIn } from "../../../core/sync/view";
import { useCore } from "../../../hooks/useCore";
import { useConfirm, useTask } from "../../../hooks/useFeedback";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import type { State } from "../../../models/State";
import { deleteSound } from "../services/addSound";
import { type AddedSound, addedSoundsOf, soundName } from "../services/library";
import { PlayMark } from "./PlayMark";

function detailsOf(state: State, soundId: string) {
  const sound = addedSoundsOf(state)[soundId];
  if (!sound) return null;
  const { groupId = null, uploaderId = null, fileKey } = sound;
  return {
    sound,
    uploader:
      groupId &&
      uploaderId &&
      state.groups[groupId]?.members[uploaderId]?.displayName,
    onPhone: state.live.soundFiles.includes(fileKey),
    mayDelete: mayManageIn(state, groupId, uploaderId),
  };
}

interface ListedSoundProps {
  soundId: string;
  playing: boolean;
  onPress(): void;
}

export function ListedSound({ soundId, playing, onPress }: ListedSoundProps) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormat();
  const confirm = useConfirm();
  const { busy, run } = useTask();
  const name = useSelector((state) => soundName(t, state, soundId));
  const added = useSelector((state) => detailsOf(state, soundId));
  const seconds = added?.sound.durationSec;
  const facts = [
    seconds && format.duration(Math.max(1, Math.round(seconds))),
    added?.uploader,
    added && !added.onPhone && t("sounds.absent"),
  ];

  async function remove(sound: AddedSound) {
    const question = {
      title: t("sounds.delete.title", { name }),
      body: t(sound.groupId ? "sounds.delete.shared" : "sounds.delete.own"),
      confirm: t("common.delete"),
      destructive: true,
    };
    if (await confirm(question)) await deleteSound(core, sound);
  }

  return (
    <Row
      role="switch"
      checked={playing}
      icon={<PlayMark playing={playing} />}
      title={name}
      description={facts.filter(Boolean).join(" · ")}
      onPress={onPress}
      controls={
        added?.mayDelete && (
          <IconButton
            icon="delete-outline"
            label={t("sounds.delete.action", { name })}
            disabled={busy}
            onPress={() => run(() => remove(added.sound))}
            testID="sound-delete"
          />
        )
      }
      testID={`sound-${soundId}`}
    />
  );
}
