import { type Alarm, wallTimeOf } from "@social-clock/contract";

import type { Timing } from "../../models/Ledger";
import type { State } from "../../models/State";
import { ringTimes } from "../time/ringTimes";
import { localTime } from "../time/zones";
import { isSameTime } from "./schedule";

export function isQuiet(
  state: State,
  groupId: string | null,
  at: number,
): boolean {
  const hours = groupId && state.quietHours[groupId];
  if (!hours) return false;
  const time = wallTimeOf(localTime(at, state.live.zone));
  return hours.start <= hours.end
    ? time >= hours.start && time < hours.end
    : time >= hours.start || time < hours.end;
}

/** Whether `offered`, the alarm's newest timing, has to wait for my yes. */
export function isHeld(state: State, alarm: Alarm, offered: Timing): boolean {
  const { groupId } = alarm;
  if (!groupId || !state.quietHours[groupId] || !state.profile) return false;
  const me = state.profile.id;
  const armed = state.ledger.alarms[alarm.id];
  const isAccepted = [armed?.timing, armed?.confirmedTiming].some(
    (timing) => timing?.date === offered.date && isSameTime(timing, offered),
  );
  const setByMe = alarm.updatedBy === me && alarm.setAt !== armed?.heldSetAt;
  if (isAccepted || setByMe) return false;

  // Joining shows the alarms that are there, each with its switch.
  const joinedAt = state.groups[groupId]?.members[me]?.joinedAt ?? 0;
  const mayBeOld =
    alarm.updatedAt < joinedAt || state.live.storage === "partial";
  if (!armed && mayBeOld) return false;

  const zone = offered.pinnedTo ?? state.live.zone;
  const [first] = ringTimes(offered, zone, alarm.setAt, 1);
  return first !== undefined && isQuiet(state, groupId, first);
}
