import { limits } from "@social-clock/contract";
import { useTranslation } from "react-i18next";

import { Section } from "../../../components/Section";
import { SliderRow } from "../../../components/SliderRow";
import { useCore } from "../../../hooks/useCore";
import { useFormat } from "../../../hooks/useFormat";
import { defaultSound } from "../../../models/Sound";
import { useSoundPreview } from "../../sounds/hooks/useSoundPreview";
import { useSetting } from "../hooks/useSetting";
import { LinkRow } from "./LinkRow";
import { SettingSwitch } from "./SettingSwitch";

const previewDurationMs = 3000;

export function RingingSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const preview = useSoundPreview();
  const isIos = useCore().services.device.os === "ios";
  const [volume, saveVolume] = useSetting("volume");
  const [snoozeMinutes, saveSnoozeMinutes] = useSetting("defaultSnooze");

  function changeVolume(nextVolume: number) {
    if (nextVolume === 0) preview.stop();
    else
      preview.play(defaultSound, {
        volume: nextVolume,
        forMs: previewDurationMs,
      });
    return saveVolume(nextVolume);
  }

  return (
    <Section
      title={t("settings.sections.ringing")}
      note={isIos ? t("settings.ios.volume") : undefined}
    >
      <SliderRow
        title={t("settings.volume.title")}
        icon={volume === 0 ? "volume-off" : "volume-high"}
        value={volume}
        min={0}
        max={100}
        nudge={5}
        describe={(percent) =>
          percent === 0
            ? t("settings.volume.muted")
            : t("settings.volume.percent", { percent })
        }
        onChange={changeVolume}
        testID="setting-volume"
      />
      <SliderRow
        title={t("settings.defaultSnooze")}
        icon="alarm-snooze"
        value={snoozeMinutes}
        min={1}
        max={limits.snoozeMinutes}
        describe={(minutes) => format.duration(minutes * 60, "long")}
        onChange={saveSnoozeMinutes}
        testID="setting-defaultSnooze"
      />
      <SettingSwitch
        name="defaultVibrate"
        icon="vibrate"
        description={isIos ? t("settings.ios.vibration") : undefined}
      />
      <LinkRow screen="Sounds" icon="music-note-outline" testID="open-sounds" />
      <LinkRow
        screen="WillItRing"
        icon="bell-check-outline"
        testID="open-will-it-ring"
      />
    </Section>
  );
}
