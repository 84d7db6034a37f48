import { type GroupState, successor } from "@social-clock/contract";
import type { TFunction } from "i18next";

import type { State } from "../../../models/State";
import type { ProfileFile } from "./profileFile";

const ownedGroups = ({ groups, profile }: State) =>
  Object.values(groups).filter(({ group }) => group.ownerId === profile?.id);

const namesOf = (t: TFunction, groups: GroupState[]) => ({
  count: groups.length,
  groups: groups.map(({ group }) => group.name).join(t("profile.separator")),
});

const paragraphs = (...texts: (string | false)[]) =>
  texts.filter(Boolean).join("\n\n");

/** What an import would replace, and the groups that it would leave without an owner at hand. */
export function describeImport(
  t: TFunction,
  state: State,
  file: ProfileFile,
): string {
  const switches = file.profileId !== state.profile?.id;
  const stranded = ownedGroups(state);
  return paragraphs(
    t("profile.import.holds", {
      alarms: t("profile.import.alarms", { count: file.alarms.length }),
      timers: t("profile.import.timers", { count: file.presets.length }),
      clocks: t("profile.import.clocks", { count: file.worldClocks.length }),
    }),
    switches &&
      Object.keys(state.groups).length > 0 &&
      t("profile.import.leavesGroups"),
    switches &&
      stranded.length > 0 &&
      t("profile.import.strands", namesOf(t, stranded)),
  );
}

/** What deleting the profile would do, naming each group that would go or pass on. */
export function describeDeletion(t: TFunction, state: State): string {
  const heirOf = ({ members }: GroupState) => successor(Object.values(members));
  const owned = ownedGroups(state);
  const doomed = owned.filter((group) => !heirOf(group));
  return paragraphs(
    t("profile.delete.body"),
    doomed.length > 0 && t("profile.delete.doomed", namesOf(t, doomed)),
    ...owned.map((owns) => {
      const name = heirOf(owns)?.displayName;
      return (
        name !== undefined &&
        t("profile.delete.passes", { group: owns.group.name, name })
      );
    }),
  );
}
