import {
  mayEdit,
  type Member,
  type PushMessage,
  Refusal,
  type RouteName,
  type RouteOutput,
  type RouteRequest,
} from "@social-clock/contract";

import type { BackendData, Session, StoredGroup, StoredProfile } from "./data";

export interface BackendClock {
  now(): number;
  after(ms: number, callback: () => void): unknown;
}

export interface Host {
  data: BackendData;
  now(): number;
  newId(): string;
  /** A random whole number below the given one. */
  pick(below: number): number;
  push(profileIds: string[], message: PushMessage): void;
}

/** A call by a signed-in device. */
export interface Context extends Host {
  session: Session;
  profile: StoredProfile;
}

/** A handler makes every check before its first change, since nothing rolls back. */
export type Handlers = {
  [N in Exclude<RouteName, "time" | "register">]: (
    context: Context,
    input: RouteRequest<N>,
  ) => RouteOutput<N>;
};

interface Access {
  stored: StoredGroup;
  member: Member;
}

export function groupsOf({ data, profile }: Context): StoredGroup[] {
  return Object.values(data.groups).filter(
    ({ members }) => profile.id in members,
  );
}

export function found<T>(row: T | undefined, what: string): T {
  if (row === undefined) throw new Refusal("not_found", `No such ${what}`);
  return row;
}

export function allowIf(allowed: boolean, message: string): asserts allowed {
  if (!allowed) throw new Refusal("forbidden", message);
}

export function asMember({ data, profile }: Context, groupId: string): Access {
  const stored = data.groups[groupId];
  const member = stored?.members[profile.id];
  allowIf(!!stored && !!member, "You are not a member of this group");
  return { stored, member };
}

export function asEditor(context: Context, groupId: string): Access {
  const { stored, member } = asMember(context, groupId);
  allowIf(
    mayEdit(member.role, stored.group.editPolicy),
    "Only editors can change this",
  );
  return { stored, member };
}

export function asOwner(context: Context, groupId: string): Access {
  const access = asMember(context, groupId);
  allowIf(access.member.role === "owner", "Only the owner can do this");
  return access;
}
