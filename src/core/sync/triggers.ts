import type { State } from "../../models/State";
import type { Context, CoreEvent } from "../context";
import { wantsFeed } from "./feed";
import type { Lane } from "./lane";

export type Lanes = Record<
  "outbox" | "pull" | "profile" | "reports" | "signOut" | "feed" | "stayAlive",
  Lane
>;

const syncingEvents: readonly CoreEvent["type"][] = [
  "launch",
  "foreground",
  "backgroundFetch",
  "boot",
  "update",
  "fired",
];

/** Says when each lane runs. */
export function connectTriggers(context: Context, lanes: Lanes): void {
  let launched = false;

  function runAll() {
    for (const lane of Object.values(lanes)) lane.run();
  }

  context.on(({ type }) => {
    launched = true;
    if (syncingEvents.includes(type)) runAll();
  });

  context.store.subscribe((state, previous) => {
    if (!launched) return;
    const changed = (pick: (of: State) => unknown) =>
      pick(state) !== pick(previous);
    const became = (pick: (of: State) => boolean) =>
      pick(state) && !pick(previous);

    if (
      became(({ live }) => live.online) ||
      became(({ live }) => live.storage !== "unread") ||
      changed(({ profile }) => profile?.id)
    )
      return runAll();

    if (changed(({ outbox }) => outbox[outbox.length - 1]?.key))
      lanes.outbox.run();
    if (became(({ live }) => live.listening)) lanes.pull.run();
    if (
      changed(({ profile }) => profile?.displayName) ||
      changed(({ live }) => live.zone)
    )
      lanes.profile.run();
    if (
      changed(({ live }) => live.reports) ||
      changed(({ groups }) => groups) ||
      changed(({ epoch }) => epoch)
    )
      lanes.reports.run();
    if (
      changed((of) => wantsFeed(context, of)) ||
      became(({ live }) => live.listening)
    )
      lanes.feed.run();
    if (
      changed(({ settings }) => settings.stayConnected) ||
      changed(({ live }) => live.locale)
    )
      lanes.stayAlive.run();
  });
}
