import type { Cursor, SyncReply } from "@social-clock/contract";

import type { State } from "../../models/State";
import type { Context } from "../context";
import type { Backend } from "../platform/backend";
import { mergeGroups } from "./merge";
import { noticesAfterSync } from "./notices";
import { syncedProfile } from "./profileUpdates";
import { type RoundTrip, serverLeadAfter } from "./serverClock";
import type { Session } from "./session";
import { itemsWhere, rowsWhere } from "./unchanged";
import { alarmsOf } from "./view";

function cursorOf({ epoch, groups }: State): Cursor | null {
  if (epoch === null) return null;
  const revisions = Object.entries(groups).map(
    ([id, { revision }]) => [id, revision] as const,
  );
  return { epoch, revisions: Object.fromEntries(revisions) };
}

/** Another reply has changed the state since this one was asked for, and either may be the newer. */
function wasOvertaken(asked: State, state: State): boolean {
  return (
    asked.groups !== state.groups ||
    asked.epoch !== state.epoch ||
    asked.profile?.supporter !== state.profile?.supporter
  );
}

/** What was acknowledged or heard before the request went out is in its reply. */
function withGroups(state: State, asked: State, reply: SyncReply): State {
  const groups = mergeGroups(state.groups, reply);
  const landed = new Set(
    asked.outbox.filter((entry) => entry.acknowledged).map(({ key }) => key),
  );
  const next = {
    ...state,
    epoch: reply.epoch,
    groups,
    outbox: itemsWhere(state.outbox, ({ key }) => !landed.has(key)),
    live: {
      ...state.live,
      heard: itemsWhere(
        state.live.heard,
        (answer) => !asked.live.heard.includes(answer),
      ),
    },
  };
  if (groups === state.groups) return next;

  const isShared = (id: string) =>
    groups[alarmsOf(next)[id]?.groupId ?? ""]?.alarms[id];
  return {
    ...next,
    // My other device may have moved its copy of an alarm into a group.
    alarms: rowsWhere(state.alarms, ({ id }) => !isShared(id)),
    quietHours: rowsWhere(
      state.quietHours,
      (_, id) => id in groups || !(id in state.groups),
    ),
  };
}

interface PullParts {
  session: Session;
  send: Backend["call"];
  /** The groups that I am leaving by choice, whose alarms I need not be told of. */
  leaving: ReadonlySet<string>;
  onPulled(): void;
}

/**
 * The function resolves once the state holds all that the server had when it was called. Calls
 * may overlap, so that one that hangs delays no other.
 */
export function createPull(
  context: Context,
  { session, send, leaving, onPulled }: PullParts,
): () => Promise<void> {
  const { store, time } = context;
  let started = 0;
  let newestTaken = 0;

  async function ask(token: string) {
    const order = ++started;
    const asked = store.get();
    const sentAt = time.steady();
    const reply = await send("sync", { cursor: cursorOf(asked) }, { token });
    const trip = { sentAt, receivedAt: time.steady(), serverNow: reply.now };
    return { order, asked, reply, trip };
  }

  /** One change of state, so the cursor is stored with its rows. */
  function take(asked: State, reply: SyncReply, trip: RoundTrip) {
    const before = store.get();
    const after = withGroups(before, asked, reply);
    const { epoch, groups, outbox, alarms, quietHours, live } = after;
    const profile =
      before.profile && asked.profile
        ? syncedProfile(context, before.profile, asked.profile, reply.profile)
        : before.profile;
    const hasNews = groups !== before.groups || outbox !== before.outbox;
    const left = [...leaving].filter((id) => !groups[id]);
    const notices = hasNews
      ? noticesAfterSync(before, after, time.wall(), left)
      : before.notices;

    store.apply((draft) => {
      Object.assign(draft, {
        epoch,
        groups,
        outbox,
        alarms,
        quietHours,
        profile,
        notices,
      });
      draft.live.heard = live.heard;
      draft.clockAnchor.serverLead = serverLeadAfter(
        before.clockAnchor.serverLead,
        trip,
      );
    });
  }

  return async () => {
    const earlier = started;
    while (newestTaken <= earlier) {
      const { order, asked, reply, trip } = await session.withToken(ask);
      if (order < newestTaken || wasOvertaken(asked, store.get())) continue;
      newestTaken = order;
      take(asked, reply, trip);
      onPulled();
    }
  };
}
