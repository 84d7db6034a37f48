import isEqual from "fast-deep-equal";

import type { Context } from "../../../core/context";
import { haveScheduleInputsChanged } from "../../../core/ringing/inputs";
import type { WidgetSnapshot } from "../../../models/WidgetSnapshot";
import { buildWidgetSnapshot } from "./buildWidgetSnapshot";

/** Publishes the widget snapshot at launch, and again whenever its content changes. */
export function syncWidgets(context: Context): void {
  const { store, work, services } = context;
  let publishedSnapshot: WidgetSnapshot | undefined;

  const publishIfChanged = work.serial("widgets.publish", async () => {
    // Until storage has been read the state is empty, so the previous snapshot is kept.
    const { storage } = store.get().live;
    if (storage === "loading" || storage === "unread") return;

    const snapshot = buildWidgetSnapshot(context);
    if (isEqual(snapshot, publishedSnapshot)) return;
    // A rejected call may have been applied, so the next run publishes unconditionally.
    publishedSnapshot = undefined;
    await services.widgets.publish(snapshot);
    publishedSnapshot = snapshot;
  });

  context.on(publishIfChanged);
  // The zone, locale and the phone's time format change only before a core event.
  store.subscribe((state, previousState) => {
    // The "launch" event follows the first read, and a ring may be waiting for the CPU.
    if (previousState.live.storage === "loading") return;
    const hasChanged =
      state.ledger !== previousState.ledger ||
      state.worldClocks !== previousState.worldClocks ||
      haveScheduleInputsChanged(state, previousState);
    if (hasChanged) publishIfChanged();
  });
}
