import { useEffect, useState } from "react";

import type { Scheduler } from "../../../core/platform/scheduler";
import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";
import type { SchedulerStatus } from "../services/conditions";

/** The scheduler has no change event, so it is polled while the screen is visible. */
const pollIntervalMs = 3000;

/** A failed `list()` counts as an empty schedule, so that no alarm is shown as scheduled unverified. */
async function readSchedulerStatus(
  scheduler: Scheduler,
): Promise<SchedulerStatus> {
  const [{ rungBy }, entries] = await Promise.all([
    scheduler.traits(),
    scheduler.list().catch(() => []),
  ]);
  return {
    rungBy,
    ringTimes: entries
      .filter(({ kind }) => kind === "ring")
      .map(({ at }) => at),
  };
}

/** Null until the first read completes. */
export function useSchedulerStatus(): SchedulerStatus | null {
  const { services, time, work } = useCore();
  const [status, setStatus] = useState<SchedulerStatus | null>(null);
  const permissions = useSelector(({ live }) => live.permissions);
  const pollIndex = Math.floor(
    useNow(time.steady, { everyMs: pollIntervalMs }) / pollIntervalMs,
  );

  useEffect(() => {
    work.track(
      readSchedulerStatus(services.scheduler).then(setStatus),
      "readSchedulerStatus",
    );
  }, [services, work, permissions, pollIndex]);

  return status;
}
