import type { SchedulerTraits } from "../../../core/platform/scheduler";
import { isPermitted } from "../../../core/ringing/rules";
import type { Permissions } from "../../../models/Permissions";
import type { State } from "../../../models/State";

/** What the OS scheduler reported at its last read. */
export interface SchedulerStatus {
  rungBy: SchedulerTraits["rungBy"];
  /** The wall-clock instants of the ring entries that it holds. */
  ringTimes: number[];
}

/** A precondition for an alarm to be heard. */
export interface Condition {
  name: keyof Permissions | "volume" | "schedule";
  isMet: boolean;
}

/** `Permissions` reports true for a permission that the OS lacks, so those are left out by `rungBy`. */
function listPermissions(
  permissions: Permissions,
  rungBy: SchedulerStatus["rungBy"],
): (keyof Permissions)[] {
  if (rungBy === "app")
    return ["notifications", "exactAlarms", "fullScreen", "background"];
  const hasAlarmKit = rungBy === "system" || !permissions.exactAlarms;
  return hasAlarmKit ? ["notifications", "exactAlarms"] : ["notifications"];
}

/** The earliest next ring of any alarm, on the wall clock; null if none is on. */
export function selectNextAlarmTime({ ledger }: State): number | null {
  const dueTimes = Object.values(ledger.alarms).flatMap(
    ({ awaited }) => awaited?.dueAt ?? [],
  );
  return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
}

/** The conditions that apply to this phone, unmet ones first. */
export function selectConditions(
  state: State,
  { rungBy, ringTimes }: SchedulerStatus,
): Condition[] {
  const { permissions } = state.live;
  const conditions: Condition[] = [
    ...listPermissions(permissions, rungBy).map((name) => ({
      name,
      isMet: permissions[name],
    })),
    { name: "volume", isMet: state.settings.volume > 0 },
  ];
  // Android still lists the entries that a revoked permission has disarmed.
  if (isPermitted(permissions, rungBy)) {
    const nextTime = selectNextAlarmTime(state);
    conditions.unshift({
      name: "schedule",
      isMet: nextTime === null || ringTimes.includes(nextTime),
    });
  }
  return [
    ...conditions.filter(({ isMet }) => !isMet),
    ...conditions.filter(({ isMet }) => isMet),
  ];
}
