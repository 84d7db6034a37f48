import {
  isRefusal,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from "@social-clock/contract";

import type { Context } from "../context";
import type { Recipe } from "../storage/store";
import { createAccount, type ImportedProfile } from "./account";
import { createDrain } from "./drain";
import { NoAnswer } from "./failures";
import { createFeed, createStayAlive } from "./feed";
import { createIdentity } from "./identity";
import { createLane } from "./lane";
import { startPolling } from "./polling";
import { hasUnsentName, sendProfile } from "./profileUpdates";
import { createPull } from "./pull";
import { createReports } from "./reports";
import { createSession, type Session } from "./session";
import { createTransport } from "./transport";
import { connectTriggers, type Lanes } from "./triggers";

/** These reject with a `Refusal` when the server said no, and with another error when it was not heard from. */
export interface Sync {
  /** For the calls that need a connection. It resolves once the result is in the state. */
  call<Name extends RouteName>(
    route: Name,
    input: RouteInput<Name>,
  ): Promise<RouteOutput<Name>>;
  /** For uploads and downloads. */
  withToken: Session["withToken"];
  /** Syncs now, and resolves to whether that worked. It never rejects. */
  refresh(): Promise<boolean>;
  /** Becomes another profile and runs `recipe`, both or neither. It works offline. */
  adoptProfile(profile: ImportedProfile, recipe: Recipe): Promise<void>;
  /** Personal data stays, under a new profile. */
  deleteProfile(): Promise<void>;
}

const readOnlyRoutes: readonly RouteName[] = [
  "time",
  "previewGroup",
  "listActivity",
];

/** `refreshReports` recomputes `live.reports` from the phone's current clock, zone and permissions. */
export function createSync(
  context: Context,
  refreshReports: () => Promise<void>,
): Sync {
  const { store, work, newId } = context;
  const leaving = new Set<string>();
  /** By profile id. */
  const pushTokens = new Map<string, string>();

  const send = createTransport(context);
  const identity = createIdentity(context);
  const account = createAccount(context, identity, send);
  const session = createSession(context, {
    identity,
    send,
    onToken: () => lanes.feed.run(),
    onProfileGone: account.startAfresh,
  });
  const pull = createPull(context, {
    session,
    send,
    leaving,
    onPulled: () => Object.values(lanes).forEach((lane) => lane.resume()),
  });

  async function tryPull(): Promise<boolean> {
    let worked = false;
    const attempt = pull().then(
      () => (worked = true),
      (error: unknown) => {
        if (!isRefusal(error) && !(error instanceof NoAnswer)) throw error;
      },
    );
    await work.track(attempt, "sync.pull");
    return worked;
  }

  const pullSoon = () => lanes.pull.run();
  const lanes: Lanes = {
    outbox: createDrain(context, {
      session,
      reload: tryPull,
      onAcknowledged: pullSoon,
    }),
    pull: createLane(context, "sync.pull", pull),
    profile: createLane(context, "sync.profile", async () => {
      const { profileId } = await identity.credentials();
      if (await sendProfile(context, session, pushTokens.get(profileId)))
        pullSoon();
    }),
    reports: createReports(context, {
      identity,
      session,
      refreshReports,
      onAcknowledged: pullSoon,
    }),
    signOut: createLane(context, "sync.signOut", account.signOutFormerProfiles),
    feed: createFeed(context, {
      identity,
      onNews: pullSoon,
      onPushToken(profileId, pushToken) {
        pushTokens.set(profileId, pushToken);
        if (store.get().profile?.registered?.pushToken !== pushToken)
          lanes.profile.run();
      },
    }),
    stayAlive: createStayAlive(context),
  };

  connectTriggers(context, lanes);
  // While something rings, a request that hangs must not hold up the next.
  startPolling(context, () =>
    store.get().live.listening ? tryPull() : pullSoon(),
  );

  async function write<Name extends RouteName>(
    route: Name,
    input: RouteInput<Name>,
  ) {
    // A group that I create or join should know me by the name that I have just given.
    const { profile } = store.get();
    if (profile && hasUnsentName(profile)) await lanes.profile.run();
    try {
      const output = await session.request(route, input, newId());
      await pull().catch(pull);
      return output;
    } catch (error) {
      // A refusal suggests an old view of the group, and an unanswered call may have happened.
      pullSoon();
      throw error;
    }
  }

  return {
    call(route, input) {
      if (readOnlyRoutes.includes(route)) return session.request(route, input);
      if (route !== "leaveGroup") return write(route, input);
      const { groupId } = input as RouteInput<"leaveGroup">;
      leaving.add(groupId);
      return write(route, input).finally(() => leaving.delete(groupId));
    },
    withToken: session.withToken,
    async refresh() {
      await Promise.all([
        lanes.profile.run(),
        lanes.outbox.run(),
        lanes.reports.run(),
      ]);
      return tryPull();
    },
    adoptProfile: account.adoptProfile,
    deleteProfile: () => account.deleteProfile(session),
  };
}
