import { minuteMs } from "../../../time/dates";
import type {
  AlarmRequest,
  ScheduledAlarm,
} from "../../native/NativeIosAlarmKit";
import type { Alert, RingEntry } from "../../scheduler";

function selectSecondaryButton({
  openTitle,
  buttons,
}: Alert): Pick<AlarmRequest, "secondaryAction" | "secondaryTitle"> {
  if (openTitle) return { secondaryAction: "open", secondaryTitle: openTitle };
  const snoozeButton = buttons.find(({ id }) => id === "snooze");
  return snoozeButton
    ? { secondaryAction: "snooze", secondaryTitle: snoozeButton.title }
    : { secondaryAction: "none", secondaryTitle: "" };
}

export function buildAlarmRequest(
  entry: RingEntry,
  soundName: string,
): AlarmRequest {
  const { id, at, payload, alert } = entry;
  return {
    entryId: id,
    at,
    title: alert.title,
    soundName,
    ...selectSecondaryButton(alert),
    snoozeMs: alert.snoozeMin * minuteMs,
    payload,
    entryJson: JSON.stringify(entry),
  };
}

export function parseRingEntry({
  entryJson,
  at,
  snoozeCount,
}: ScheduledAlarm): RingEntry {
  const entry: RingEntry = JSON.parse(entryJson);
  const snoozesLeft = Math.max(0, entry.alert.snoozesLeft - snoozeCount);
  return { ...entry, at, alert: { ...entry.alert, snoozesLeft } };
}
