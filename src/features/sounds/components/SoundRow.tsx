import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { useSelector } from "../../../hooks/useSelector";
import { soundName, usableSound } from "../services/library";
import { SoundChooser } from "./SoundChooser";

interface SoundRowProps {
  value: string;
  onChange(soundId: string): void;
  /** The group of the alarm or timer; null for a personal one. */
  groupId: string | null;
  disabled?: boolean;
}

export function SoundRow({
  value,
  onChange,
  groupId,
  disabled,
}: SoundRowProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const soundId = useSelector((state) => usableSound(state, value, groupId));
  const name = useSelector((state) => soundName(t, state, soundId));
  return (
    <>
      <Row
        icon="music-note-outline"
        title={t("sounds.sound")}
        description={name}
        disabled={disabled}
        onPress={() => setOpen(true)}
        testID="sound-row"
      />
      {open && (
        <SoundChooser
          value={soundId}
          groupId={groupId}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
