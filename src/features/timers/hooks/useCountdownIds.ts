import { endsAt } from "@social-clock/contract";

import { useCore } from "../../../hooks/useCore";
import { useSelector } from "../../../hooks/useSelector";
import { selectSortedCountdowns } from "../services/countdowns";
import { useRenderAt } from "./useRenderAt";

/**
 * The ids of the visible countdowns, limited to `groupId` if given. A group countdown is
 * removed at its end time; a personal one stays visible until it is stopped.
 */
export function useCountdownIds(groupId?: string): string[] {
  const { time } = useCore();
  const now = time.server();
  const visible = useSelector((state) =>
    selectSortedCountdowns(state)
      .filter((countdown) => !groupId || countdown.groupId === groupId)
      .map((countdown) => ({
        id: countdown.id,
        visibleUntil:
          countdown.groupId && countdown.state === "running"
            ? endsAt(countdown)
            : Infinity,
      })),
  ).filter(({ visibleUntil }) => visibleUntil > now);

  useRenderAt(
    time.server,
    Math.min(...visible.map(({ visibleUntil }) => visibleUntil)),
  );
  return visible.map(({ id }) => id);
}
