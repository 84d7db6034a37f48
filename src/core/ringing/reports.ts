import type { Alarm, ReportFields } from "@social-clock/contract";

import type { State } from "../../models/State";
import type { SchedulerTraits } from "../platform/scheduler";
import { alarmRingId } from "./occurrence";
import { isPermitted } from "./rules";
import { myChoice } from "./standing";

function blockerOf(
  { live, settings }: State,
  { rungBy }: SchedulerTraits,
): ReportFields["blocker"] {
  if (!isPermitted(live.permissions, rungBy)) return "permission";
  return settings.volume === 0 ? "muted" : null;
}

/** This device's report for each group id. `scheduledIds` are the occurrences that the OS holds. */
export function buildReports(
  state: State,
  traits: SchedulerTraits,
  scheduledIds: ReadonlySet<string>,
): Record<string, ReportFields> {
  const armed = state.ledger.alarms;
  const isUnarmed = (alarm: Alarm) => {
    // Another device of the profile can switch the alarm on while this one is offline.
    if (myChoice(state, alarm)?.ringsForMe === false) return true;
    const nextRing = armed[alarm.id]?.awaited;
    return nextRing && !scheduledIds.has(alarmRingId(alarm.id, nextRing));
  };
  return Object.fromEntries(
    Object.entries(state.groups).map(([groupId, { alarms }]) => {
      const ids = Object.keys(alarms).sort();
      const report = {
        zone: state.live.zone,
        armedThrough: Math.max(
          0,
          ...Object.values(alarms).map(({ revision }) => revision),
        ),
        held: ids.filter((id) => typeof armed[id]?.heldSetAt === "number"),
        unarmed: Object.values(alarms)
          .filter(isUnarmed)
          .map(({ id }) => id)
          .sort(),
        blocker: blockerOf(state, traits),
      };
      return [groupId, report];
    }),
  );
}
