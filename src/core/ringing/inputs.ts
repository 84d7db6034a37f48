import type { State } from "../../models/State";
import { memoise } from "../storage/selector";
import { alarmsOf, countdownsOf, groupsOf } from "../sync/view";

/** Omits a group's reports and activity, which change with most syncs and affect no ring. */
const listScheduleInputs = memoise((state: State): unknown[] => [
  alarmsOf(state),
  countdownsOf(state),
  state.sounds,
  state.settings,
  state.quietHours,
  state.clockAnchor,
  state.profile?.id,
  state.live.storage,
  state.live.soundFiles,
  ...Object.values(groupsOf(state)).flatMap(
    ({ group, members, choices, sounds }) => [
      group,
      members,
      choices,
      sounds,
      state.groups[group.id]?.alarms,
    ],
  ),
]);

const listResponseTables = memoise((state: State): unknown[] =>
  Object.values(groupsOf(state)).map(({ responses }) => responses),
);

function createComparer(listInputs: (state: State) => unknown[]) {
  return (state: State, previous: State): boolean => {
    // Each selector caches its latest result, so `previous` is read first.
    const previousInputs = listInputs(previous);
    const inputs = listInputs(state);
    return (
      inputs.length !== previousInputs.length ||
      inputs.some((input, index) => input !== previousInputs[index])
    );
  };
}

/** True if two states can differ in what rings, when or how. The ledger, the zone and the locale are not compared. */
export const haveScheduleInputsChanged = createComparer(listScheduleInputs);

/** A response affects the schedule only through the ledger, once a step has applied it. */
export const haveResponsesChanged = createComparer(listResponseTables);
