import type { Core } from "../../../core/core";
import { maintainNotifications } from "../../../core/maintainNotifications";
import type { LocalNotification } from "../../../core/platform/notifications";
import { tabLink } from "../../../models/routes";
import type { Stopwatch } from "../../../models/Stopwatch";
import { formatElapsedTime } from "./laps";
import {
  getStopwatchStatus,
  recordLap,
  resetStopwatch,
  startStopwatch,
  stopStopwatch,
} from "./stopwatch";

const notificationId = "stopwatch";

function buildNotification(
  { i18n: { t }, time }: Core,
  { startedAt, accumulatedMs, laps }: Stopwatch,
): LocalNotification {
  const createButton = (id: "stop" | "lap" | "resume" | "reset") => ({
    id,
    title: t(`stopwatch.actions.${id}`),
  });
  const common = {
    id: notificationId,
    target: notificationId,
    category: "running",
    title: t("stopwatch.title"),
    link: tabLink("Stopwatch"),
  } as const;

  if (startedAt === null) {
    return {
      ...common,
      body: t("stopwatch.stoppedAt", {
        time: formatElapsedTime(accumulatedMs),
      }),
      // A notification cannot offer undo, so it offers Reset only if no laps would be lost.
      buttons:
        laps.length === 0
          ? [createButton("resume"), createButton("reset")]
          : [createButton("resume")],
    };
  }
  return {
    ...common,
    body:
      laps.length > 0
        ? t("stopwatch.lapNumber", { number: laps.length + 1 })
        : t("stopwatch.running"),
    buttons: [createButton("stop"), createButton("lap")],
    ongoing: true,
    ticker: {
      direction: "up",
      at: time.steadyToWall(startedAt - accumulatedMs),
    },
  };
}

/** Shows a notification until the stopwatch is reset, and handles its actions. */
export function maintainStopwatchNotification(core: Core): void {
  maintainNotifications(core, {
    idPrefix: notificationId,
    selectInputs: ({ stopwatch }) => [stopwatch],
    buildNotifications: ({ stopwatch }) =>
      getStopwatchStatus(stopwatch) === "cleared"
        ? []
        : [buildNotification(core, stopwatch)],
  });

  core.on((event) => {
    if (event.type !== "action" || event.target !== notificationId) return;
    if (event.action === "stop") stopStopwatch(core);
    else if (event.action === "lap") recordLap(core);
    else if (event.action === "resume") startStopwatch(core);
    else if (event.action === "reset") resetStopwatch(core);
  });
}
