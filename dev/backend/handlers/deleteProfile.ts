import { type Collection, type Row, successor } from "@social-clock/contract";

import { asMember, type Context, groupsOf } from "../context";
import { deleteWhere } from "../data";
import { revise, type Revision, tableOf } from "../revisions";
import { dropGroup, dropMember, makeOwner } from "./membership";

/** What the person made stays with the group, with no author. */
function anonymise(change: Revision, id: string): void {
  function blank<C extends Collection>(
    collection: C,
    field: keyof Row<C>,
    more?: Partial<Row<C>>,
  ) {
    for (const row of Object.values(tableOf(change.stored, collection))) {
      if (row[field] === id)
        change.put(collection, { ...row, ...more, [field]: null });
    }
  }
  change.remove(
    "activity",
    ({ type, actorId }) => type === "answered" && actorId === id,
  );
  blank("activity", "actorId", { actorName: null });
  blank("alarms", "ownerProfileId");
  blank("alarms", "updatedBy");
  blank("presets", "ownerProfileId");
  blank("presets", "updatedBy");
  blank("countdowns", "startedBy");
  blank("sounds", "uploaderId");
  // The log names them too.
  change.stored.log = [];
  change.stored.floor = change.stored.revision;
}

export function deleteProfile(context: Context) {
  const { data, profile } = context;
  for (const stored of groupsOf(context)) {
    const { member } = asMember(context, stored.group.id);
    const owns = member.role === "owner";
    const heir = owns ? successor(Object.values(stored.members)) : undefined;
    if (owns && !heir) {
      dropGroup(context, stored);
      continue;
    }
    const change = dropMember(context, stored, member);
    if (heir) makeOwner(change, heir);
    anonymise(change, profile.id);
  }
  // Groups that they left earlier still name them.
  for (const stored of Object.values(data.groups)) {
    if (Object.values(stored.activity).some((e) => e.actorId === profile.id))
      anonymise(revise(context, stored), profile.id);
  }
  deleteWhere(data.sessions, ({ profileId }) => profileId === profile.id);
  deleteWhere(data.purchases, (profileId) => profileId === profile.id);
  deleteWhere(data.replies, ({ json }) => json.includes(profile.id));
  delete data.profiles[profile.id];
  data.deletedProfileIds.push(profile.id);
  return {};
}
