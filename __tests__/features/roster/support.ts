import { selectRoster } from "../../../src/features/roster/services/roster";
import { stateOf } from "../../core/sync/scene";

/** The roster of the family's alarm, on Anna's phone. */
export const getRoster = ({ anna, alarmId }) =>
  selectRoster(stateOf(anna), alarmId, anna.core.time.server());

export const getEntryForBen = (family, view) =>
  getRoster(family)[view].find(({ member }) => member.displayName === "Ben");

export const getMemberNames = (family, view) =>
  getRoster(family)[view].map(({ member }) => member.displayName);
