import {
  type Alarm,
  limits,
  matchesPrecondition,
  type Precondition,
  Refusal,
  type TimerPreset,
} from "@social-clock/contract";

import type { Context } from "../context";
import type { StoredGroup } from "../data";

export function idTaken(): Refusal {
  return new Refusal("id_taken", "This id is taken", "id");
}

/** Refuses a new row whose id another group uses, or for which this group has no room. */
export function checkNew(
  { data }: Context,
  stored: StoredGroup,
  collection: "alarms" | "presets" | "countdowns" | "sounds",
  id: string,
  count = Object.keys(stored[collection]).length,
): void {
  if (
    Object.values(data.groups).some(
      (other) => other !== stored && id in other[collection],
    )
  ) {
    throw idTaken();
  }
  const most = limits[`${collection}PerGroup`];
  if (count >= most) {
    throw new Refusal(
      `too_many_${collection}`,
      `A group holds at most ${most} ${collection}`,
    );
  }
}

export function staleVersion(): Refusal {
  return new Refusal("stale_version", "Someone else changed this first");
}

export function checkPrecondition(
  current: Alarm | TimerPreset | undefined,
  precondition: Precondition,
): void {
  if (!current && precondition.expectedVersion > 0) {
    throw new Refusal("not_found", "This has been deleted");
  }
  if (current && !matchesPrecondition(current, precondition))
    throw staleVersion();
}

/** The fields that the backend sets on an alarm or saved timer. */
export function stamp(
  { profile, now }: Context,
  held: { ownerProfileId: string | null; version: number } | undefined,
) {
  return {
    ownerProfileId: held ? held.ownerProfileId : profile.id,
    updatedBy: profile.id,
    updatedAt: now(),
    version: (held?.version ?? 0) + 1,
  };
}
