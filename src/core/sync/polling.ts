import type { LiveState } from "../../models/State";
import type { Context } from "../context";

/** Often enough for another member's answer to stop a ring within 10 s, with no socket and one request lost. */
const listeningMs = 3000;
const foregroundMs = 60_000;

function intervalFor({
  listening,
  foreground,
  online,
}: LiveState): number | null {
  if (listening) return listeningMs;
  return foreground && online ? foregroundMs : null;
}

/** Makes up for a live feed that is down or has lost a message. */
export function startPolling(
  { services, store }: Context,
  poll: () => void,
): void {
  let cancel: (() => void) | undefined;

  function schedule() {
    cancel?.();
    const interval = intervalFor(store.get().live);
    if (interval === null) return;
    cancel = services.clock.after(interval, () => {
      schedule();
      poll();
    });
  }

  store.subscribe(({ live }, previous) => {
    if (intervalFor(live) !== intervalFor(previous.live)) schedule();
  });
}
