import {
  type Alarm,
  type GroupState,
  mayEdit,
  mayManage,
  type Member,
  type Row,
} from "@social-clock/contract";

import type { OutboxEntry } from "../../models/Outbox";
import type { LiveState, State } from "../../models/State";
import { memoise, type Selector, selector } from "../storage/selector";
import { withEntry, withResponse } from "./overlay";
import { rowsWhere } from "./unchanged";
import { targetId } from "./writes";

type Layer = OutboxEntry | LiveState["heard"][number];

const overlaid = memoise((group: GroupState, me: string, ...layers: Layer[]) =>
  layers.reduce(
    (below, layer) =>
      "write" in layer
        ? withEntry(below, layer, me)
        : withResponse(below, layer.response),
    group,
  ),
);

/** My groups as the user sees them: what the server confirmed, with the outbox laid over. */
export const groupsOf: Selector<Record<string, GroupState>> = selector(
  ({ groups, outbox, live, profile }) => [
    groups,
    outbox,
    live.heard,
    profile?.id,
  ],
  (groups, outbox, heard, me) => {
    if (!me || outbox.length + heard.length === 0) return groups;
    return Object.fromEntries(
      Object.entries(groups).map(([id, group]) => [
        id,
        overlaid(
          group,
          me,
          ...outbox.filter(({ write }) => write.input.groupId === id),
          ...heard.filter(({ groupId }) => groupId === id),
        ),
      ]),
    );
  },
);

function personalAndShared<Table extends "alarms" | "presets" | "countdowns">(
  table: Table,
  personal: Selector<Record<string, Row<Table>>>,
): Selector<Record<string, Row<Table>>> {
  const merged = memoise(
    (own: Record<string, Row<Table>>, ...shared: object[]) =>
      shared.length === 0
        ? own
        : (Object.assign({}, own, ...shared) as typeof own),
  );
  return (state) =>
    merged(
      personal(state),
      ...Object.values(groupsOf(state)).map((group) => group[table]),
    );
}

const without = memoise((alarms: Record<string, Alarm>, ...ids: string[]) =>
  rowsWhere(alarms, ({ id }) => !ids.includes(id)),
);

/** An alarm on its way into a group is kept, unseen, in case the move is refused. */
const stayingPersonal = selector(
  ({ alarms, outbox, groups }) => [alarms, outbox, groups],
  (alarms, outbox, groups) =>
    without(
      alarms,
      ...outbox.flatMap(({ write: { route, input } }) =>
        route === "putAlarm" && alarms[input.id] && groups[input.groupId]
          ? [input.id]
          : [],
      ),
    ),
);

export const alarmsOf = personalAndShared("alarms", stayingPersonal);
export const presetsOf = personalAndShared("presets", (state) => state.presets);
export const countdownsOf = personalAndShared(
  "countdowns",
  (state) => state.countdowns,
);

/** The alarms, saved timers and countdowns with a change of mine that the server has not yet taken. */
export const unsharedIdsOf: Selector<ReadonlySet<string>> = selector(
  ({ outbox }) => [outbox],
  (outbox) =>
    new Set(
      outbox
        .filter(
          ({ write, acknowledged }) =>
            !acknowledged && write.route !== "postResponse",
        )
        .map(({ write }) => targetId(write)),
    ),
);

export function membershipOf(
  { groups, profile }: State,
  groupId: string,
): Member | undefined {
  return profile ? groups[groupId]?.members[profile.id] : undefined;
}

/** Whether I may change a group's alarms and saved timers. Null stands for my personal ones. */
export function mayEditIn(state: State, groupId: string | null): boolean {
  if (groupId === null) return true;
  const me = membershipOf(state, groupId);
  const policy = state.groups[groupId]?.group.editPolicy;
  return Boolean(me && policy && mayEdit(me.role, policy));
}

/** Whether I may control a countdown, or delete a sound, that `authorId` added. */
export function mayManageIn(
  state: State,
  groupId: string | null,
  authorId: string | null,
): boolean {
  if (groupId === null) return true;
  const me = membershipOf(state, groupId);
  const policy = state.groups[groupId]?.group.editPolicy;
  return Boolean(me && policy && mayManage(me, policy, authorId));
}
