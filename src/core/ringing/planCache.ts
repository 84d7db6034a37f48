import equal from "fast-deep-equal";

import type { State } from "../../models/State";
import type { ScheduleEntry, SchedulerTraits } from "../platform/scheduler";
import { haveScheduleInputsChanged } from "./inputs";
import { plan } from "./plan";

interface CachedPlan {
  state: State;
  now: number;
  traits: SchedulerTraits;
  entries: ScheduleEntry[];
}

function isPlanValid(
  cached: CachedPlan,
  state: State,
  now: number,
  traits: SchedulerTraits,
): boolean {
  const { ledger, live } = cached.state;
  return (
    state.ledger === ledger &&
    state.live.zone === live.zone &&
    state.live.locale === live.locale &&
    state.live.phoneUses24h === live.phoneUses24h &&
    !haveScheduleInputsChanged(state, cached.state) &&
    equal(traits, cached.traits) &&
    now >= cached.now &&
    !cached.entries.some(({ at }) => at > cached.now && at <= now)
  );
}

/** Like `plan`, but returns the previous entries until the state changes or one of them becomes due. */
export function createCachedPlanner(): typeof plan {
  let cached: CachedPlan | undefined;
  return (state, now, traits, wording) => {
    if (!cached || !isPlanValid(cached, state, now, traits))
      cached = {
        state,
        now,
        traits,
        entries: plan(state, now, traits, wording),
      };
    return cached.entries;
  };
}
