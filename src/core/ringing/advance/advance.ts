import { current } from "immer";

import type { Recipe } from "../../storage/store";
import { toSteady } from "../clocks";
import { tidyUp } from "./aftermath";
import { advanceAlarms } from "./alarms";
import { advanceCountdowns } from "./countdowns";
import { takeEvidence } from "./evidence";
import { advanceRings } from "./rings";
import type { Moment } from "./turn";

/** Brings the ledger up to a moment. It is pure, and a second run changes nothing. */
export function advance(moment: Moment): Recipe {
  const stages = moment.blind
    ? [takeEvidence, advanceRings]
    : [takeEvidence, advanceAlarms, advanceCountdowns, advanceRings, tidyUp];
  return (draft) => {
    const unarmed = new Set<string>();
    for (const stage of stages) {
      const state = current(draft);
      stage({
        ...moment,
        state,
        draft,
        unarmed,
        steady: toSteady(state, moment.now),
      });
    }
  };
}
