import {
  type Countdown,
  CountdownAction,
  endsAt,
  isLive,
} from "@social-clock/contract";
import * as v from "valibot";

import type { Core } from "../../../core/core";
import { maintainNotifications } from "../../../core/maintainNotifications";
import type { LocalNotification } from "../../../core/platform/notifications";
import { phaseOf } from "../../../core/ringing/phases";
import { countdownsOf, mayManageIn } from "../../../core/sync/view";
import { createFormat, formatDigits, uses24h } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import { tabLink } from "../../../models/routes";
import type { State } from "../../../models/State";
import { changeTimer, isReset, isRingSuppressed } from "./countdowns";
import { formatEndTime, formatRound, formatTimerTitle } from "./timerText";

const idPrefix = "timer/";

function selectActions(
  state: State,
  countdown: Countdown,
): (CountdownAction | "leave")[] {
  const { groupId, startedBy } = countdown;
  if (!mayManageIn(state, groupId, startedBy)) return ["leave"];
  // Cancelling a group countdown needs a confirmation dialog, which a notification cannot show.
  return [
    countdown.state === "paused" ? "resume" : "pause",
    "extend",
    groupId ? "leave" : "cancel",
  ];
}

function needsNotification(
  core: Core,
  state: State,
  countdown: Countdown,
): boolean {
  if (!isLive(countdown, core.time.nowFor(countdown))) return false;
  if (!countdown.groupId) return !isReset(countdown);
  // An end without a ring does not wake the app, so nothing would remove its notification.
  return (
    state.settings.notifyCountdown && !isRingSuppressed(core, state, countdown)
  );
}

function buildNotification(
  { i18n: { t }, time, services }: Core,
  state: State,
  countdown: Countdown,
): LocalNotification {
  const format = createFormat(t, uses24h(state));
  const now = time.nowFor(countdown);
  const phase = phaseOf(countdown, now);
  const isRunning = countdown.state === "running";
  const endTime = localTime(
    time.wallFor(countdown, endsAt(countdown)),
    state.live.zone,
  );
  const details = [
    countdown.groupId && state.groups[countdown.groupId]?.group.name,
    // iOS does not wake the app between phases, so the round text would become stale.
    countdown.rounds &&
      services.device.os === "android" &&
      formatRound(t, phase),
    isRunning
      ? formatEndTime(t, format, countdown, endTime)
      : t("timers.pausedAt", {
          left: formatDigits(Math.ceil(phase.remainingMs / 1000)),
        }),
  ];
  return {
    id: idPrefix + countdown.id,
    target: idPrefix + countdown.id,
    category: "running",
    title: formatTimerTitle(t, format, countdown),
    body: details.filter(Boolean).join(" · "),
    link: tabLink("Timers"),
    buttons: selectActions(state, countdown).map((id) => ({
      id,
      title: t(`timers.actions.${id}`),
    })),
    ongoing: isRunning,
    ticker: isRunning
      ? {
          direction: "down",
          at: time.wallFor(countdown, now + phase.remainingMs),
        }
      : undefined,
  };
}

/** Shows a notification for each running or paused countdown, and handles its actions. */
export function maintainTimerNotifications(core: Core): void {
  maintainNotifications(core, {
    idPrefix,
    selectInputs: (state) => [
      countdownsOf(state),
      state.ledger.countdowns,
      state.groups,
      state.quietHours,
    ],
    buildNotifications: (state) =>
      Object.values(countdownsOf(state))
        .filter((countdown) => needsNotification(core, state, countdown))
        .map((countdown) => buildNotification(core, state, countdown)),
  });

  core.on(async (event) => {
    if (event.type !== "action" || !event.target.startsWith(idPrefix)) return;
    const id = event.target.slice(idPrefix.length);
    if (event.action === "leave") await core.ringing.leaveCountdown(id);
    else if (v.is(CountdownAction, event.action))
      await changeTimer(core, id, event.action);
  });
}
