import equal from "fast-deep-equal";

import type { State } from "../../models/State";
import type { Context } from "../context";
import type { LocalNotification } from "../platform/notifications";
import { isRingingId } from "./ids";
import { alarmRingId } from "./occurrence";
import { waitingSnoozes } from "./selectors";
import { type MissedNotice, upcomingId, type Wording } from "./wording";

export function missedNotices({ notices }: State): MissedNotice[] {
  return notices.filter((notice) => notice.type === "missed");
}

/** Keeps the notifications of waiting snoozes on display, and takes down those that no longer hold. */
export function createShade({ store, services: { notifications } }: Context) {
  let posted: LocalNotification[] = [];

  return async (
    state: State,
    wording: Wording,
    isSpared: (id: string) => boolean,
  ) => {
    const snoozes = waitingSnoozes(state).map(wording.snoozed);
    const shown = (await notifications.shown()).filter(isRingingId);
    for (const snooze of snoozes) {
      if (
        !shown.includes(snooze.id) ||
        !posted.some((old) => equal(old, snooze))
      )
        await notifications.show(snooze);
    }
    posted = snoozes;
    if (shown.length === 0) return;

    const holding = new Set([
      ...snoozes
        .concat(missedNotices(store.get()).map(wording.missed))
        .map(({ id }) => id),
      ...Object.entries(state.ledger.alarms).map(
        ([id, { awaited }]) =>
          awaited && upcomingId(alarmRingId(id, awaited), awaited.dueAt),
      ),
    ]);
    for (const id of shown)
      if (!holding.has(id) && !isSpared(id)) await notifications.cancel(id);
  };
}
