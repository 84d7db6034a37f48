import { limits } from "@social-clock/contract";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../../components/Row";
import { Section } from "../../../../components/Section";
import { SliderRow } from "../../../../components/SliderRow";
import { useCore } from "../../../../hooks/useCore";
import { SoundRow } from "../../../sounds/components/SoundRow";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";

export function SoundSection({ draft, onChange, disabled }: DraftFieldProps) {
  const { t } = useTranslation();
  const { os } = useCore().services.device;
  return (
    <Section>
      <SoundRow
        value={draft.soundId}
        groupId={draft.groupId}
        onChange={(soundId) => onChange({ soundId })}
        disabled={disabled}
      />
      <SwitchRow
        icon="vibrate"
        title={t("alarms.edit.vibrate")}
        description={os === "ios" ? t("settings.ios.vibration") : undefined}
        checked={draft.vibrate}
        onChange={(vibrate) => onChange({ vibrate })}
        disabled={disabled}
        testID="alarm-vibrate"
      />
      <SliderRow
        icon="alarm-snooze"
        title={t("alarms.edit.snooze")}
        value={draft.snoozeMin}
        min={1}
        max={limits.snoozeMinutes}
        describe={(count) => t("time.units.long.minutes", { count })}
        onChange={(snoozeMin) => onChange({ snoozeMin })}
        disabled={disabled}
        testID="alarm-snooze"
      />
    </Section>
  );
}
