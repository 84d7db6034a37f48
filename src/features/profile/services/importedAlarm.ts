import {
  type AlarmFields,
  alarmZone,
  wallTimeOf,
} from "@social-clock/contract";

import { firstDateAfter, repeats } from "../../../core/time/ringTimes";
import { instantOf } from "../../../core/time/zones";

function hasSameTiming(a: AlarmFields, b: AlarmFields): boolean {
  return (
    a.setAt === b.setAt &&
    wallTimeOf(a) === wallTimeOf(b) &&
    a.groupZone === b.groupZone
  );
}

/**
 * Returns the `setAt` and `enabled` with which to store `imported`. `existing` is the phone's alarm
 * with the same id. With the file's older `setAt`, the ringing core would treat a changed time as
 * an edit that arrived late, and ring at once or at the replaced time.
 */
export function getImportedTiming(
  imported: AlarmFields,
  existing: AlarmFields | undefined,
  deviceZone: string,
  now: number,
): Pick<AlarmFields, "setAt" | "enabled"> {
  const { setAt, enabled } = imported;
  if (existing && hasSameTiming(imported, existing)) return { setAt, enabled };
  if (repeats(imported)) return { setAt: now, enabled };
  const zone = alarmZone(imported, deviceZone);
  const date = imported.date ?? firstDateAfter(imported, zone, setAt);
  const isUpcoming = instantOf(date, imported, zone) > now;
  return { setAt: now, enabled: enabled && isUpcoming };
}
