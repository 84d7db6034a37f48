import type { Member } from "@social-clock/contract";

import { memoise } from "../../../core/storage/selector";
import type { State } from "../../../models/State";

/** Avoids `localeCompare`, for which Hermes creates a native collator on every call. */
export function compareByName(a: Member, b: Member): number {
  const first = a.displayName.toLowerCase();
  const second = b.displayName.toLowerCase();
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const sortMembers = memoise(
  (
    members: Record<string, Member>,
    profileId: string | undefined,
    deviceZone: string,
  ) =>
    Object.values(members)
      .map((member) =>
        member.id === profileId ? { ...member, zone: deviceZone } : member,
      )
      .sort(compareByName),
);

/** The members of `groupId` by name. The user's `zone` is the device's, which may be newer than the server's. */
export function selectMembers(
  { groups, profile, live }: State,
  groupId: string | null,
): Member[] {
  const members = groupId && groups[groupId]?.members;
  return members ? sortMembers(members, profile?.id, live.zone) : [];
}
