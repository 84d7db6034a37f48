import type { ReportFields } from "@social-clock/contract";

import type { State } from "../../models/State";
import type { SchedulerTraits } from "../platform/scheduler";
import { alarmRingId } from "./occurrence";
import { isPermitted } from "./rules";

function blockerOf(
  { live, settings }: State,
  { rungBy }: SchedulerTraits,
): ReportFields["blocker"] {
  if (!isPermitted(live.permissions, rungBy)) return "permission";
  return settings.volume === 0 ? "muted" : null;
}

/** What each group is told of this phone, given the occurrences that the OS holds. */
export function reportsOf(
  state: State,
  traits: SchedulerTraits,
  inOs: ReadonlySet<string>,
): Record<string, ReportFields> {
  const armed = state.ledger.alarms;
  const isUnarmed = (id: string) => {
    const awaited = armed[id]?.awaited;
    return awaited && !inOs.has(alarmRingId(id, awaited));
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
        unarmed: ids.filter(isUnarmed),
        blocker: blockerOf(state, traits),
      };
      return [groupId, report];
    }),
  );
}
