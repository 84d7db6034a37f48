import { useTranslation } from "react-i18next";

import { Dialog } from "../../../components/Dialog";
import { OptionRow } from "../../../components/Row";
import { SectionedList } from "../../../components/SectionedList";
import { useSelector } from "../../../hooks/useSelector";
import { isSupporter } from "../../profile/services/purchase";
import { useSoundPreview } from "../hooks/useSoundPreview";
import { selectSoundSections, soundName } from "../services/library";
import { AddSoundRow } from "./AddSoundRow";
import { PlayMark } from "./PlayMark";

interface SoundOptionProps {
  soundId: string;
  checked: boolean;
  playing: boolean;
  onPress(): void;
}

function SoundOption({ soundId, checked, playing, onPress }: SoundOptionProps) {
  const { t } = useTranslation();
  const name = useSelector((state) => soundName(t, state, soundId));
  return (
    <OptionRow
      icon={<PlayMark playing={playing} />}
      title={name}
      checked={checked}
      onChange={onPress}
      testID={`sound-${soundId}`}
    />
  );
}

interface SoundChooserProps {
  value: string;
  groupId: string | null;
  onChange(soundId: string): void;
  onClose(): void;
}

/** Choosing a sound plays it, and a second tap stops it. */
export function SoundChooser({
  value,
  groupId,
  onChange,
  onClose,
}: SoundChooserProps) {
  const { t } = useTranslation();
  const { playing, play, stop } = useSoundPreview();
  const sections = useSelector((state) =>
    selectSoundSections(t, state, groupId),
  );
  const mayAdd = useSelector(isSupporter) || groupId === null;

  function choose(soundId: string) {
    onChange(soundId);
    if (soundId === playing) stop();
    else play(soundId);
  }

  return (
    <Dialog
      title={t("sounds.sound")}
      holds="list"
      closeLabel={t("common.done")}
      onClose={onClose}
      testID="sound-chooser"
    >
      <SectionedList
        sections={sections.map((section) => ({
          key: section.key,
          title: section.title,
          rows: [
            ...section.soundIds.map((id) => (
              <SoundOption
                key={id}
                soundId={id}
                checked={id === value}
                playing={id === playing}
                onPress={() => choose(id)}
              />
            )),
            mayAdd && section.groupId === groupId && (
              <AddSoundRow key="add" groupId={groupId} onAdded={onChange} />
            ),
          ],
        }))}
      />
    </Dialog>
  );
}
