import type { Countdown } from "@social-clock/contract";
import equal from "fast-deep-equal";

import { unwatched } from "../../../models/Ledger";
import { countdownsOf } from "../../sync/view";
import { type End, endsOf } from "../countdownEnds";
import { reduce } from "../occurrence";
import { activeRings } from "../selectors";
import { enter, type Turn } from "./turn";

function advanceCountdown(turn: Turn, countdown: Countdown) {
  const { state, draft, now, steady: at } = turn;
  const { id, groupId, durationSec } = countdown;
  const watched = state.ledger.countdowns[id] ?? unwatched;
  const ends = endsOf(state, countdown);
  const open = ends.filter(({ done }) => !done);

  // So an end that is first heard of when it is over does not ring.
  const wasArmed = ({ sec, ring }: End) =>
    (watched.awaitedSec !== null &&
      sec >= Math.min(watched.awaitedSec, durationSec)) ||
    (!groupId && sec === durationSec) ||
    turn.fired.some(({ alert }) => alert.target === ring.id);
  const due = open.filter((end) => end.ring.at <= at && wasArmed(end)).pop();

  if (due) {
    for (const ring of activeRings(state))
      if (ring.sourceId === id)
        enter(
          draft,
          reduce(ring, { type: "close", outcome: "superseded", at }),
          now,
        );
    const { ring, silent } = due;
    // If the ledger awaits none of `ends`, the process may have died before it scheduled them.
    if (!ends.some(({ sec }) => sec === watched.awaitedSec))
      turn.unarmed.add(ring.id);
    enter(
      draft,
      silent ? reduce(ring, { type: "close", outcome: "quiet", at }) : ring,
      now,
    );
  }

  const next = {
    ...watched,
    awaitedSec: open.find(({ ring }) => ring.at > at)?.sec ?? null,
    rungSec: due?.sec ?? watched.rungSec,
  };
  if (!equal(watched, next)) draft.ledger.countdowns[id] = next;
}

/** Enters the latest phase end of each countdown that has fallen due. */
export function advanceCountdowns(turn: Turn): void {
  const countdowns = countdownsOf(turn.state);
  for (const countdown of Object.values(countdowns))
    advanceCountdown(turn, countdown);
  for (const id of Object.keys(turn.state.ledger.countdowns))
    if (!countdowns[id] && !turn.isUnread(id))
      delete turn.draft.ledger.countdowns[id];
}
