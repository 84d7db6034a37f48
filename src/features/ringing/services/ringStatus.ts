import type { Member } from "@social-clock/contract";
import type { TFunction } from "i18next";

import { snoozesLeft } from "../../../core/ringing/occurrence";
import type { RecentRing } from "../../../core/ringing/selectors";
import { phaseText } from "../../../core/ringing/texts";
import { minuteMs } from "../../../core/time/dates";
import { type Format, timeOfDay } from "../../../core/time/format";
import { instantOf, localTime } from "../../../core/time/zones";
import type { Occurrence } from "../../../models/Ledger";
import { formatMemberName } from "./answers";

interface Locale {
  t: TFunction;
  format: Format;
  zone: string;
}

/** The line under a ring's title. It is empty for an alarm's first ring, unless that is late. */
export function formatRingStatus(
  { t, format, zone }: Locale,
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

/** Null unless the ring's `slot` was scheduled at a UTC offset other than that of `zone`. */
function formatOtherZoneTime(
  { t, format, zone }: Locale,
  { slot, dueAt }: Occurrence,
): string | null {
  if (!slot) return null;
  const time = timeOfDay(slot.wallTime);
  if (instantOf(slot.date, time, zone) === dueAt) return null;
  return t("ringing.check.history.otherZone", { time: format.time(time) });
}

/** "You stopped it · Snoozed 2 times". `answeredBy` is the member that `ring.by` names. */
export function formatRingOutcome(
  locale: Locale,
  ring: RecentRing,
  answeredBy: Member | null,
): string {
  const { t, format } = locale;
  const { outcome, snoozes, lateMs } = ring;
  const lateMinutes = Math.floor(lateMs / minuteMs);
  return [
    t(`rings.outcomes.${outcome}`, { name: formatMemberName(t, answeredBy) }),
    lateMinutes > 0 &&
      t("ringing.check.history.late", {
        duration: format.duration(lateMinutes * 60),
      }),
    snoozes > 0 && t("ringing.snoozeCount", { count: snoozes }),
    formatOtherZoneTime(locale, ring),
  ]
    .filter(Boolean)
    .join(" · ");
}
