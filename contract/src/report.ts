import * as v from "valibot";

import { Counter, Id, Instant, ZoneId } from "./fields.ts";
import { limits } from "./limits.ts";

const AlarmIds = v.pipe(v.array(Id), v.maxLength(limits.alarmsPerGroup));

/** What one phone tells one group about its readiness. No report alters another. */
export const ReportFields = v.object({
  zone: ZoneId,
  /** The highest `revision` among the group's alarms that this phone has scheduled. */
  armedThrough: Counter,
  /** Alarms whose newest time waits for a yes, because of quiet hours. */
  held: AlarmIds,
  /** Alarms that are switched off on this device, or whose next ring its OS does not hold. */
  unarmed: AlarmIds,
  /** Why nothing would be heard on this phone. */
  blocker: v.nullable(v.picklist(["permission", "muted"])),
});
export type ReportFields = v.InferOutput<typeof ReportFields>;

export const Report = v.object({
  id: v.string(),
  profileId: Id,
  deviceId: Id,
  ...ReportFields.entries,
  /** The phone's last sync, renewed once it is `reportRenewalMs` old. */
  seenAt: Instant,
});
export type Report = v.InferOutput<typeof Report>;

/** Renewing at every sync would turn each read into a write for the whole group. */
export const reportRenewalMs = 3_600_000;

export function reportId(profileId: string, deviceId: string): string {
  return `${profileId}:${deviceId}`;
}
