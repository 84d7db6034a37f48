import {
  type ActivityEvent,
  type AlarmResponse,
  type Collection,
  type Row,
} from "@social-clock/contract";

import type { Context } from "./context";
import type { StoredGroup } from "./data";

export function tableOf<C extends Collection>(
  stored: StoredGroup,
  collection: C,
) {
  return stored[collection] as Record<string, Row<C>>;
}

interface Telling {
  answer?: AlarmResponse;
  audience?: string[];
}

export type Revision = ReturnType<typeof revise>;

/** Opens the group's next revision and tells its members, who hear of it once the call is over. */
export function revise(
  context: Context,
  stored: StoredGroup,
  { answer, audience = Object.keys(stored.members) }: Telling = {},
) {
  const groupId = stored.group.id;
  const revision = ++stored.revision;
  context.push(
    audience,
    answer
      ? { type: "answered", groupId, revision, response: answer }
      : { type: "changed", groupId, revision },
  );

  function put<C extends Collection>(collection: C, row: Row<C>): Row<C> {
    tableOf(stored, collection)[row.id] = row;
    stored.log.push({ revision, collection, id: row.id });
    return row;
  }

  function remove<C extends Collection>(
    collection: C,
    matches: (row: Row<C>) => boolean,
  ): void {
    const table = tableOf(stored, collection);
    for (const { id } of Object.values(table).filter(matches)) {
      delete table[id];
      stored.log.push({ revision, collection, id });
    }
  }

  function announce(
    type: ActivityEvent["type"],
    targetId: string | null,
    detail: ActivityEvent["detail"],
    overrides?: Partial<ActivityEvent>,
  ): void {
    put("activity", {
      id: context.newId(),
      groupId,
      revision,
      actorId: context.profile.id,
      actorName: context.profile.displayName,
      type,
      targetId,
      at: context.now(),
      detail,
      ...overrides,
    });
  }

  return { stored, put, remove, announce };
}
