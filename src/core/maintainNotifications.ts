import isEqual from "fast-deep-equal";

import type { State } from "../models/State";
import type { Context } from "./context";
import type { LocalNotification } from "./platform/notifications";

interface NotificationSource {
  idPrefix: string;
  /** The state slices that `buildNotifications` reads, besides `settings` and `clockAnchor`. */
  selectInputs(state: State): unknown[];
  buildNotifications(state: State): LocalNotification[];
}

const minimumDelayMs = 100;

/** Keeps the displayed notifications whose ids start with `idPrefix` equal to `buildNotifications(state)`. */
export function maintainNotifications(
  { services: { notifications, clock }, store, work, on }: Context,
  { idPrefix, selectInputs, buildNotifications }: NotificationSource,
): void {
  /** The content that this process last posted, by id. */
  const posted = new Map<string, LocalNotification>();
  let isFirstUpdate = true;
  let previousInputs: unknown[] | undefined;
  let cancelTimeout: (() => void) | undefined;

  const selectAllInputs = (state: State) => [
    state.settings,
    state.clockAnchor,
    ...selectInputs(state),
  ];

  /** The system's chronometer continues below zero, so an update is due when the first one expires. */
  function scheduleNextUpdate(expected: LocalNotification[]) {
    const endTimes = expected.flatMap(({ ticker }) =>
      ticker?.direction === "down" ? [ticker.at] : [],
    );
    cancelTimeout?.();
    if (endTimes.length === 0) return;
    const delayMs = Math.min(...endTimes) - clock.now();
    cancelTimeout = clock.after(
      Math.max(minimumDelayMs, delayMs),
      updateNotifications,
    );
  }

  const updateNotifications = work.serial("maintainNotifications", async () => {
    const displayedIds = (await notifications.shown()).filter((id) =>
      id.startsWith(idPrefix),
    );
    const state = store.get();
    if (state.live.storage === "unread") return;
    const expected = state.live.permissions.notifications
      ? buildNotifications(state)
      : [];
    scheduleNextUpdate(expected);

    for (const id of new Set([...displayedIds, ...posted.keys()])) {
      if (expected.some((notification) => notification.id === id)) continue;
      await notifications.cancel(id);
      posted.delete(id);
    }
    for (const notification of expected) {
      const { id, ongoing } = notification;
      if (isEqual(posted.get(id), notification)) continue;
      // A new process must not repost a notification that the user has dismissed.
      const wasDismissed =
        isFirstUpdate && !ongoing && !displayedIds.includes(id);
      if (!wasDismissed) await notifications.show(notification);
      posted.set(id, notification);
    }
    isFirstUpdate = false;
  });

  // Any event can follow a change of zone, locale or permissions.
  on(() => {
    previousInputs = selectAllInputs(store.get());
    return updateNotifications();
  });
  store.subscribe((state) => {
    if (!previousInputs) return;
    const inputs = selectAllInputs(state);
    const hasChanged = previousInputs.some(
      (input, index) => input !== inputs[index],
    );
    previousInputs = inputs;
    if (hasChanged) updateNotifications();
  });
}
