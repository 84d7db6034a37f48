import type { TFunction } from "i18next";

import { snoozesLeft } from "../../../core/ringing/occurrence";
import { phaseText } from "../../../core/ringing/texts";
import { minuteMs } from "../../../core/time/dates";
import type { Format } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import type { Occurrence } from "../../../models/Ledger";

/** The line under a ring's title. It is empty for an alarm's first, punctual ring. */
export function formatRingStatus(
  { t, format, zone }: { t: TFunction; format: Format; zone: string },
  ring: Occurrence,
): string {
  if (ring.kind === "test") return t("ringing.testHint");
  if (ring.phase) return phaseText(ring.phase, t);
  if (ring.kind === "timer") return t("rings.timeUp");
  if (ring.snoozes === 0 && ring.lateMs < minuteMs) return "";

  const time = format.time(localTime(ring.dueAt, zone));
  const scheduledFor = t("ringing.scheduledFor", { time });
  if (ring.snoozes === 0) return scheduledFor;
  return snoozesLeft(ring) > 0
    ? `${scheduledFor} · ${t("ringing.snoozeCount", { count: ring.snoozes })}`
    : `${scheduledFor}\n${t("ringing.lastRing")}`;
}
