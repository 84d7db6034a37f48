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

/** Returns the confirmation text: what `file` replaces, and what a change of profile loses. */
export function describeImport(
  t: TFunction,
  state: State,
  file: ProfileFile,
): string {
  const contents = t("profile.import.holds", {
    alarms: t("profile.import.alarms", { count: file.alarms.length }),
    timers: t("profile.import.timers", { count: file.presets.length }),
    clocks: t("profile.import.clocks", { count: file.worldClocks.length }),
  });
  if (file.profileId === state.profile?.id) return contents;

  const owned = ownedGroups(state);
  const unsentCount = state.outbox.filter(
    (entry) => !entry.acknowledged,
  ).length;
  return paragraphs(
    contents,
    Object.keys(state.groups).length > 0 && t("profile.import.leavesGroups"),
    unsentCount > 0 && t("profile.import.unsent", { count: unsentCount }),
    owned.length > 0 && t("profile.import.strands", namesOf(t, owned)),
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
