import isEqual from "fast-deep-equal";

import type { Context } from "../../../core/context";
import type { State } from "../../../models/State";
import type { WidgetSnapshot } from "../../../models/WidgetSnapshot";
import { buildWidgetSnapshot } from "./buildWidgetSnapshot";

/** The zone, locale and the phone's time format are omitted: they change only before a core event. */
function selectSnapshotInputs(state: State): unknown[] {
  return [
    state.alarms,
    state.countdowns,
    state.worldClocks,
    state.groups,
    state.outbox,
    state.quietHours,
    state.ledger.occurrences,
    state.ledger.alarms,
    state.ledger.countdowns,
    state.clockAnchor,
    state.settings.use24h,
    state.profile?.id,
    state.live.heard,
    state.live.storage,
  ];
}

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
  store.subscribe((state, previousState) => {
    const previousInputs = selectSnapshotInputs(previousState);
    const hasChanged = selectSnapshotInputs(state).some(
      (input, index) => input !== previousInputs[index],
    );
    if (hasChanged) publishIfChanged();
  });
}
