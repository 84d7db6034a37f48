import { Button } from "../../../components/Button";
import { localTime } from "../../../core/time/zones";
import { useCore } from "../../../hooks/useCore";
import type { FormatContext } from "../services/alarmText";
import type { AlarmStatus } from "../services/status";
import { StatusLine } from "./StatusLine";

interface SnoozeLineProps {
  formatContext: FormatContext;
  status: AlarmStatus;
}

/** An alarm's pending snooze, with a button that ends it. */
export function SnoozeLine({
  formatContext: { t, format, zone },
  status: { alarm, snooze },
}: SnoozeLineProps) {
  const { ringing } = useCore();
  if (!snooze) return null;
  const lines: string[] = [
    t("rings.snoozed", { time: format.time(localTime(snooze.ringsAt, zone)) }),
  ];
  if (alarm.groupId && alarm.responseMode === "together")
    lines.push(t("rings.stopsEveryone"));

  return (
    <StatusLine
      padded
      icon="alarm-snooze"
      tone="warning"
      text={lines.join("\n")}
    >
      <Button
        label={t("rings.actions.dismiss")}
        onPress={() => ringing.endSnooze(snooze.id)}
        testID="end-snooze"
      />
    </StatusLine>
  );
}
