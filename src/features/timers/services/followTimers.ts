import {
  type Countdown,
  CountdownAction,
  endsAt,
  isLive,
} from "@social-clock/contract";
import * as v from "valibot";

import type { Core } from "../../../core/core";
import { keepShown } from "../../../core/keepShown";
import type { LocalNotification } from "../../../core/platform/notifications";
import { phaseOf } from "../../../core/ringing/phases";
import { hasLeft } from "../../../core/ringing/selectors";
import { countdownsOf, mayManageIn } from "../../../core/sync/view";
import { createFormat, formatDigits, uses24h } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import { tabLink } from "../../../models/routes";
import type { State } from "../../../models/State";
import { changeTimer, isReset } from "./countdowns";
import { roundText, timerTitle } from "./wording";

const prefix = "timer/";

function buttonsFor(
  state: State,
  countdown: Countdown,
): (CountdownAction | "leave")[] {
  const { groupId, startedBy } = countdown;
  if (!mayManageIn(state, groupId, startedBy)) return ["leave"];
  // Cancelling for a whole group asks first, which a notification cannot.
  return [
    countdown.state === "paused" ? "resume" : "pause",
    "extend",
    groupId ? "leave" : "cancel",
  ];
}

function notificationFor(
  { i18n: { t }, time, services }: Core,
  state: State,
  countdown: Countdown,
): LocalNotification {
  const format = createFormat(t, uses24h(state));
  const now = time.nowFor(countdown);
  const phase = phaseOf(countdown, now);
  const running = countdown.state === "running";
  const end = localTime(
    time.wallFor(countdown, endsAt(countdown)),
    state.live.zone,
  );
  const facts = [
    countdown.groupId && state.groups[countdown.groupId]?.group.name,
    // iOS does not wake the app between rounds, so there the round would go stale.
    countdown.rounds && services.device.os === "android" && roundText(t, phase),
    running
      ? t("timers.endsAt", { time: format.time(end) })
      : t("timers.pausedAt", {
          left: formatDigits(Math.ceil(phase.remainingMs / 1000)),
        }),
  ];
  return {
    id: prefix + countdown.id,
    target: prefix + countdown.id,
    category: "running",
    title: timerTitle(t, format, countdown),
    body: facts.filter(Boolean).join(" · "),
    link: tabLink("Timers"),
    buttons: buttonsFor(state, countdown).map((id) => ({
      id,
      title: t(`timers.actions.${id}`),
    })),
    ongoing: running,
    ...(running && {
      ticker: {
        direction: "down",
        at: time.wallFor(countdown, now + phase.remainingMs),
      },
    }),
  };
}

/** Keeps a notification for each timer that runs or is paused, and obeys its buttons. */
export function followTimers(core: Core): void {
  keepShown(core, prefix, {
    watch: (state) => [
      countdownsOf(state),
      state.ledger.countdowns,
      state.groups,
    ],
    wanted: (state) =>
      Object.values(countdownsOf(state))
        .filter(
          (countdown) =>
            isLive(countdown, core.time.nowFor(countdown)) &&
            !isReset(countdown),
        )
        .filter(
          ({ id, groupId }) =>
            !groupId || (state.settings.notifyCountdown && !hasLeft(state, id)),
        )
        .map((countdown) => notificationFor(core, state, countdown)),
  });

  core.on(async (event) => {
    if (event.type !== "action" || !event.target.startsWith(prefix)) return;
    const id = event.target.slice(prefix.length);
    if (event.action === "leave") await core.ringing.leaveCountdown(id);
    else if (v.is(CountdownAction, event.action))
      await changeTimer(core, id, event.action);
  });
}
