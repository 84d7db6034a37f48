import type { Countdown } from "@social-clock/contract";

import { endsOf } from "../../../core/ringing/countdownEnds";
import { phaseOf } from "../../../core/ringing/phases";
import { hasLeft } from "../../../core/ringing/selectors";
import { countdownsOf } from "../../../core/sync/view";
import { formatDigits } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import type {
  WidgetCell,
  WidgetEntry,
  WidgetTimeline,
} from "../../../models/WidgetSnapshot";
import { isReset } from "../../timers/services/countdowns";
import { formatRound, formatTimerTitle } from "../../timers/services/timerText";
import {
  createMessageCell,
  createTimeline,
  type TimelineContext,
} from "./timeline";

const maxEntryCount = 64;

/** The end of a running countdown, or of one of its rounds or breaks. */
interface PhaseEnd {
  countdown: Countdown;
  /** Seconds from the countdown's start. */
  offsetSec: number;
  /** Wall-clock time. */
  endsAt: number;
}

function listPhaseEnds({ state, now }: TimelineContext): PhaseEnd[] {
  return Object.values(countdownsOf(state))
    .flatMap((countdown) =>
      endsOf(state, countdown).map(({ sec, ring }) => ({
        countdown,
        offsetSec: sec,
        endsAt: ring.dueAt,
      })),
    )
    .filter(({ endsAt }) => endsAt > now)
    .sort((a, b) => a.endsAt - b.endsAt);
}

function createRunningEntry(
  { state, t, format }: TimelineContext,
  { countdown, offsetSec, endsAt }: PhaseEnd,
): WidgetEntry {
  const caption = countdown.rounds
    ? formatRound(
        t,
        phaseOf(countdown, countdown.startAtUtc + offsetSec * 1000 - 1),
      )
    : t("timers.endsAt", {
        time: format.time(localTime(endsAt, state.live.zone)),
      });
  return {
    expiresAt: endsAt,
    cells: [
      {
        title: formatTimerTitle(t, format, countdown),
        value: { kind: "countdown", endsAt },
        caption,
      },
    ],
  };
}

/** The content while no timer runs: the paused timer with the least time left, or the empty state. */
function createIdleCell({
  state,
  now,
  t,
  format,
}: TimelineContext): WidgetCell {
  const [paused] = Object.values(countdownsOf(state))
    .filter(
      (countdown) =>
        countdown.state === "paused" &&
        !isReset(countdown) &&
        !hasLeft(state, countdown.id),
    )
    .map((countdown) => ({
      countdown,
      remainingMs: phaseOf(countdown, now).remainingMs,
    }))
    .sort((a, b) => a.remainingMs - b.remainingMs);
  if (!paused)
    return createMessageCell(
      t("widgets.timer.title"),
      t("widgets.timer.empty"),
    );

  const digits = formatDigits(Math.ceil(paused.remainingMs / 1000));
  return {
    title: formatTimerTitle(t, format, paused.countdown),
    value: { kind: "text", digits, period: null },
    caption: t("timers.paused"),
  };
}

export function buildTimerTimeline(context: TimelineContext): WidgetTimeline {
  const { t } = context;
  const phaseEnds = listPhaseEnds(context);
  const entries = phaseEnds
    .slice(0, maxEntryCount)
    .map((phaseEnd) => createRunningEntry(context, phaseEnd));
  const finalCell =
    phaseEnds.length > maxEntryCount
      ? createMessageCell(t("widgets.timer.title"), t("widgets.openToUpdate"))
      : createIdleCell(context);
  return createTimeline("Timers", entries, [finalCell]);
}
