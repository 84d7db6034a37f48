import { type Countdown, limits } from "@social-clock/contract";

import type { Occurrence } from "../../models/Ledger";
import type { State } from "../../models/State";
import { mayManageIn } from "../sync/view";
import { toWall } from "./clocks";
import { scheduled } from "./occurrence";
import { spansOf } from "./phases";
import { isQuiet } from "./quietHours";
import { hasLeft } from "./selectors";

export interface End {
  /** From the countdown's start. */
  sec: number;
  ring: Occurrence;
  /** It has been dealt with on this phone. */
  done: boolean;
  /** Someone else's, in my quiet hours. */
  silent: boolean;
}

/** The end of every phase, past ones too. None while it is paused, cancelled or left. */
export function endsOf(state: State, countdown: Countdown): End[] {
  const { id, groupId, label, soundId, vibrate, startAtUtc, startedBy } =
    countdown;
  const runs =
    countdown.state === "running" ||
    (groupId && countdown.state === "finished");
  if (!runs || hasLeft(state, id)) return [];

  // A pause that is heard of late must not make an end ring twice, so a group's ends go by their
  // position. A personal timer can be reset, and the longest countdown is extended by moving it.
  const byPosition =
    groupId !== null && countdown.durationSec < limits.timerSeconds;
  const rungSec = byPosition ? (state.ledger.countdowns[id]?.rungSec ?? 0) : 0;
  const start = Math.round(
    startAtUtc - (groupId ? state.clockAnchor.serverLead : 0),
  );
  const { earlier, last } = spansOf(countdown);

  return [...earlier, last].map(({ endSec: sec, kind, round, count }) => {
    const at = start + sec * 1000;
    const isLast = sec === last.endSec;
    const ring = scheduled({
      id: `${id}:${byPosition ? sec : startAtUtc + sec * 1000}`,
      kind: "timer",
      sourceId: id,
      groupId,
      label,
      soundId,
      vibrate,
      phase: isLast ? null : { kind, round, count },
      extendable: isLast && mayManageIn(state, groupId, startedBy),
      dueAt: toWall(state, at),
      at,
    });
    return {
      sec,
      ring,
      done: sec <= rungSec || ring.id in state.ledger.occurrences,
      silent:
        startedBy !== state.profile?.id && isQuiet(state, groupId, ring.dueAt),
    };
  });
}
