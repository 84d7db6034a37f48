import isEqual from "fast-deep-equal";

import type { State } from "../models/State";
import type { Context } from "./context";
import type { LocalNotification } from "./platform/notifications";

interface Standing {
  /** The parts of the state that `wanted` reads, beside the settings and the clocks. */
  watch(state: State): unknown[];
  wanted(state: State): LocalNotification[];
}

/** Keeps the notifications whose ids begin with `prefix` in step with the state. */
export function keepShown(
  { services: { notifications, clock }, store, work, on }: Context,
  prefix: string,
  { watch, wanted }: Standing,
): void {
  /** Null stands for one that an earlier process left, whose content is unknown. */
  let shown: Map<string, LocalNotification | null> | undefined;
  let inputs: unknown[] | undefined;
  let cancelWait: (() => void) | undefined;

  const inputsOf = (state: State) => [
    state.settings,
    state.clockAnchor,
    ...watch(state),
  ];

  const update: () => Promise<void> = work.serial("keepShown", async () => {
    shown ??= new Map(
      (await notifications.shown())
        .filter((id) => id.startsWith(prefix))
        .map((id) => [id, null]),
    );
    const state = store.get();
    if (state.live.storage === "unread") return;
    const due = state.live.permissions.notifications ? wanted(state) : [];

    // The system's digits would count on past zero.
    const zeros = due.flatMap(({ ticker }) =>
      ticker?.direction === "down" ? [ticker.at] : [],
    );
    cancelWait?.();
    if (zeros.length > 0)
      cancelWait = clock.after(
        Math.max(100, Math.min(...zeros) - clock.now()),
        update,
      );

    for (const id of [...shown.keys()]) {
      if (due.some((notification) => notification.id === id)) continue;
      await notifications.cancel(id);
      shown.delete(id);
    }
    for (const notification of due) {
      if (isEqual(shown.get(notification.id), notification)) continue;
      await notifications.show(notification);
      shown.set(notification.id, notification);
    }
  });

  on(() => {
    inputs = inputsOf(store.get());
    return update();
  });
  store.subscribe((state) => {
    const before = inputs;
    if (!before) return;
    inputs = inputsOf(state);
    if (inputs.some((input, index) => input !== before[index])) update();
  });
}
