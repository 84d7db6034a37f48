import { wallTimeOf } from "@social-clock/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Row, SwitchRow } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { TimePicker } from "../../../components/TimePicker";
import { type TimeOfDay, timeOfDay } from "../../../core/time/format";
import { useToast } from "../../../hooks/useFeedback";
import { useFormat } from "../../../hooks/useFormat";
import type { QuietHours } from "../../../models/QuietHours";

const night: QuietHours = { start: "22:00", end: "06:00" };
const icons = { start: "clock-start", end: "clock-end" };

interface QuietHoursSectionProps {
  value: QuietHours | null;
  onChange(hours: QuietHours | null): void;
}

export function QuietHoursSection({ value, onChange }: QuietHoursSectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [picking, setPicking] = useState<keyof QuietHours | null>(null);

  function move(hours: QuietHours, edge: keyof QuietHours, time: TimeOfDay) {
    const moved = { ...hours, [edge]: wallTimeOf(time) };
    setPicking(null);
    if (moved.start === moved.end) toast({ text: t("groups.quiet.sameTime") });
    else onChange(moved);
  }

  return (
    <Section note={t("groups.quiet.note")}>
      <SwitchRow
        icon="weather-night"
        title={t("groups.quiet.title")}
        checked={value !== null}
        onChange={(on) => onChange(on ? night : null)}
        testID="quiet-hours"
      />
      {value &&
        (["start", "end"] as const).map((edge) => (
          <Row
            key={edge}
            icon={icons[edge]}
            title={t(`groups.quiet.${edge}`)}
            description={format.time(timeOfDay(value[edge]))}
            onPress={() => setPicking(edge)}
            testID={`quiet-${edge}`}
          />
        ))}
      {value && picking && (
        <TimePicker
          value={timeOfDay(value[picking])}
          onPick={(time) => move(value, picking, time)}
          onCancel={() => setPicking(null)}
        />
      )}
    </Section>
  );
}
