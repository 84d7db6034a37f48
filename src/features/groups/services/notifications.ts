import {
  type ActivityEvent,
  type GroupState,
  remainingMs,
} from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { isQuiet } from "../../../core/ringing/quietHours";
import { createTurns } from "../../../core/work";
import { groupLink } from "../../../models/routes";
import type { State } from "../../../models/State";
import { newestFirst } from "./overview";
import { describeEvent } from "./sentences";

const switches = {
  sharedAlarms: "notifyShared",
  countdowns: "notifyCountdown",
  activity: "notifyActivity",
} as const;
type Category = keyof typeof switches;

const linesShown = 3;

const prefixOf = (groupId: string) => `group/${groupId}/`;

function categoryOf({ type }: ActivityEvent): Category {
  if (type.startsWith("alarm_")) return "sharedAlarms";
  return type.startsWith("countdown_") ? "countdowns" : "activity";
}

/** What others have done since a revision, newest first. A countdown whose time is up is no news. */
function newsSince(
  { store, time }: Core,
  { activity, countdowns }: GroupState,
  revision: number,
) {
  const me = store.get().profile?.id;
  return newestFirst(activity).filter((event) => {
    if (event.revision <= revision || event.actorId === me) return false;
    if (categoryOf(event) !== "countdowns") return true;
    const countdown = countdowns[event.targetId ?? ""];
    return countdown && remainingMs(countdown, time.server()) > 0;
  });
}

/**
 * A group has one notification per category, which gathers the news until it is cleared. Its id
 * ends in the revision that it began after, so a later process can add to it.
 */
async function announce(
  core: Core,
  group: GroupState,
  category: Category,
  revision: number,
) {
  const { notifications } = core.services;
  const { t } = core.i18n;
  const { id: groupId, name } = group.group;
  const prefix = `${prefixOf(groupId)}${category}/`;
  const standing = (await notifications.shown()).find((shown) =>
    shown.startsWith(prefix),
  );
  const since = Math.min(
    revision,
    Number(standing?.slice(prefix.length) ?? revision),
  );
  const news = newsSince(core, group, since).filter(
    (event) => categoryOf(event) === category,
  );
  if (news.length === 0) return;

  const state = core.store.get();
  const lines = news
    .slice(0, linesShown)
    .map((event) => describeEvent(t, state, event));
  if (news.length > linesShown)
    lines.push(t("groups.events.more", { count: news.length - linesShown }));
  const id = prefix + since;
  // An update is silent, which suits answers but not a change to what will ring.
  if (standing && (standing !== id || category !== "activity"))
    await notifications.cancel(standing);
  await notifications.show({
    id,
    // "upcoming" makes no sound.
    category: isQuiet(state, groupId, core.time.wall()) ? "upcoming" : category,
    title: name,
    body: lines.join("\n"),
    link: groupLink(groupId),
  });
}

export async function clearGroupNews(
  { services: { notifications } }: Core,
  groupId: string,
): Promise<void> {
  for (const id of await notifications.shown())
    if (id.startsWith(prefixOf(groupId))) await notifications.cancel(id);
}

/** Notifies of what others do in my groups. What a group did before this phone knew it is not news. */
export function announceGroupNews(core: Core): void {
  const inTurn = createTurns();
  const queue = (job: () => Promise<void>) =>
    core.work.track(inTurn(job), "groups.notify");

  function compare({ groups, settings }: State, before: GroupState) {
    const group = groups[before.group.id];
    if (!group) return queue(() => clearGroupNews(core, before.group.id));
    if (group.activity === before.activity) return;
    for (const category of new Set(
      newsSince(core, group, before.revision).map(categoryOf),
    ))
      if (settings[switches[category]])
        queue(() => announce(core, group, category, before.revision));
  }

  core.store.subscribe((state, previous) => {
    if (state.groups !== previous.groups)
      for (const before of Object.values(previous.groups))
        compare(state, before);
  });
}
