import { endsAt } from "@social-clock/contract";

import { useCore } from "../../../hooks/useCore";
import { useSelector } from "../../../hooks/useSelector";
import { countdownsInOrder } from "../services/countdowns";
import { useRenderAt } from "./useRenderAt";

/** The countdowns to show, or one group's. A group's goes when its time is up; mine stays until it is stopped. */
export function useCountdownIds(groupId?: string): string[] {
  const { time } = useCore();
  const now = time.server();
  const shown = useSelector((state) =>
    countdownsInOrder(state)
      .filter((countdown) => !groupId || countdown.groupId === groupId)
      .map((countdown) => ({
        id: countdown.id,
        until:
          countdown.groupId && countdown.state === "running"
            ? endsAt(countdown)
            : Infinity,
      })),
  ).filter(({ until }) => until > now);

  useRenderAt(time.server, Math.min(...shown.map(({ until }) => until)));
  return shown.map(({ id }) => id);
}
