import type { PushMessage } from "@social-clock/contract";

import type { State } from "../../models/State";
import type { Context } from "../context";
import type { Identity } from "./identity";
import { createLane, type Lane } from "./lane";

interface FeedParts {
  identity: Identity;
  onNews(): void;
  onPushToken(profileId: string, pushToken: string): void;
}

function staysConnected({ services }: Context, { settings }: State): boolean {
  return settings.stayConnected && services.device.os === "android";
}

export function wantsFeed(context: Context, state: State): boolean {
  return (
    state.live.foreground ||
    state.live.listening ||
    staysConnected(context, state)
  );
}

/** Holds the live feed open for as long as it is wanted. A run also redials one that is down. */
export function createFeed(
  context: Context,
  { identity, onNews, onPushToken }: FeedParts,
): Lane {
  const { store } = context;
  const { push } = context.services;
  let open = false;

  push.onMessage((message: PushMessage) => {
    if (message.type === "sync") return onNews();
    const { groupId, revision } = message;
    const held = store.get().groups[groupId]?.revision;
    if (message.type === "answered" && held !== undefined && revision > held)
      store.apply(({ live }) =>
        live.heard.push({ groupId, response: message.response }),
      );
    if (held === undefined || revision > held) onNews();
  });

  return createLane(context, "sync.feed", async () => {
    if (wantsFeed(context, store.get())) {
      const { profileId } = await identity.credentials();
      open = true;
      onPushToken(profileId, await push.register());
    } else if (open) {
      await push.unregister();
      open = false;
    }
  });
}

/** Keeps the process alive for "Stay connected", under a notification in the phone's language. */
export function createStayAlive(context: Context): Lane {
  const { services, store, i18n } = context;
  /** The notification's language: null while there is none, and undefined after a call that failed. */
  let shownIn: string | null | undefined = null;

  return createLane(context, "sync.stayAlive", async () => {
    const state = store.get();
    const locale = staysConnected(context, state) ? state.live.locale : null;
    if (locale === shownIn) return;
    shownIn = undefined;
    await services.background.stayAlive(
      locale === null
        ? null
        : {
            title: i18n.t("sync.stayConnected.title"),
            body: i18n.t("sync.stayConnected.body"),
          },
    );
    shownIn = locale;
  });
}
