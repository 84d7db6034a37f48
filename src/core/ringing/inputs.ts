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
    ({ group, members, choices, responses, sounds }) => [
      group,
      members,
      choices,
      responses,
      sounds,
      state.groups[group.id]?.alarms,
    ],
  ),
]);

/** True if the two states can differ in what rings, when or how. The ledger and the zone are not compared. */
export function haveScheduleInputsChanged(
  state: State,
  previous: State,
): boolean {
  const inputs = listScheduleInputs(state);
  const previousInputs = listScheduleInputs(previous);
  return (
    inputs.length !== previousInputs.length ||
    inputs.some((input, index) => input !== previousInputs[index])
  );
}
