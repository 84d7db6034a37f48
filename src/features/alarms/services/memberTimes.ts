import {
  type AlarmFields,
  alarmZone,
  isFor,
  type Member,
} from "@social-clock/contract";

import { ringsIn } from "../../../core/ringing/schedule";
import { dayMs } from "../../../core/time/dates";
import { type LocalTime, localTime, offsetAt } from "../../../core/time/zones";

/** An alarm's next ring for the members in one zone. Times are local to `zone`. */
export interface MemberTime {
  zone: string;
  members: Member[];
  next: LocalTime;
  isAtNight: boolean;
  /** The first ring whose local time a DST transition changes. */
  shiftedRing: LocalTime | null;
}

const nightStartHour = 22;
const nightEndHour = 6;
const lookaheadDays = 28;
const minutesPerDay = 24 * 60;

function findShiftedRing(
  alarm: AlarmFields,
  zone: string,
  now: number,
): LocalTime | null {
  const offsetMinutes =
    offsetAt(now, zone) - offsetAt(now, alarmZone(alarm, zone));
  const expectedMinutes = alarm.hour * 60 + alarm.minute + offsetMinutes;
  const shiftedRing = ringsIn(alarm, zone, now, lookaheadDays)
    .filter(({ dueAt }) => dueAt < now + lookaheadDays * dayMs)
    .map(({ dueAt }) => localTime(dueAt, zone))
    .find(
      ({ hour, minute }) =>
        (hour * 60 + minute - expectedMinutes) % minutesPerDay !== 0,
    );
  return shiftedRing ?? null;
}

/** One entry for each zone of the alarm's members, by descending UTC offset. */
export function getMemberTimes(
  alarm: AlarmFields,
  members: Member[],
  now: number,
): MemberTime[] {
  const includedMembers = members.filter(({ id }) => isFor(alarm, id));
  const zones = new Set(includedMembers.map(({ zone }) => zone));
  return [...zones]
    .flatMap((zone) => {
      const [ring] = ringsIn(alarm, zone, now, 1);
      if (!ring) return [];
      const next = localTime(ring.dueAt, zone);
      return {
        zone,
        next,
        members: includedMembers.filter((member) => member.zone === zone),
        isAtNight: next.hour >= nightStartHour || next.hour < nightEndHour,
        shiftedRing: findShiftedRing(alarm, zone, now),
      };
    })
    .sort((a, b) => b.next.offset - a.next.offset);
}
