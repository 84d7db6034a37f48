import { limits, type Member } from "@social-clock/contract";

import { memoise } from "../../../core/storage/selector";
import type { State } from "../../../models/State";

/** Zero-pads each number, so that "Crew 2" sorts before "Crew 10". */
function getSortKey({ displayName }: Member): string {
  return displayName
    .toLowerCase()
    .replace(/\d+/g, (digits) =>
      digits.padStart(limits.displayNameLength, "0"),
    );
}

/** Avoids `localeCompare`, for which Hermes creates a native collator on every call. */
export function compareByName(a: Member, b: Member): number {
  const first = getSortKey(a);
  const second = getSortKey(b);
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
