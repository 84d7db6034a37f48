import type { SyncReply } from "@social-clock/contract";

import type { Profile } from "../../models/Profile";
import type { Context } from "../context";
import { madeUpNames } from "./newProfile";
import type { Session } from "./session";
import { withZoneOrUtc } from "./transport";

/** A made-up name goes out with registration alone, so it never replaces the name of a restored profile. */
export function hasUnsentName({
  displayName,
  nameChosen,
  registered,
}: Profile): boolean {
  return registered ? registered.displayName !== displayName : nameChosen;
}

/** Tells the server what it has not heard of my name and of this device. False if there was nothing. */
export async function sendProfile(
  { store, newId }: Context,
  session: Session,
  pushToken: string | undefined,
): Promise<boolean> {
  const { profile, live } = store.get();
  if (!profile) return false;
  const { id, displayName, registered } = profile;
  const renamed = hasUnsentName(profile);
  const moved = registered?.deviceZone !== live.zone;
  const changes = {
    ...(renamed && { displayName }),
    ...(moved && { deviceZone: live.zone }),
    ...(pushToken && pushToken !== registered?.pushToken && { pushToken }),
  };
  if (Object.keys(changes).length === 0) return false;

  // Without a reply, either name may be the server's.
  if (renamed)
    store.apply((draft) => delete draft.profile?.registered?.displayName);
  await withZoneOrUtc(live.zone, (deviceZone) =>
    session.request(
      "updateProfile",
      { ...changes, ...(moved && { deviceZone }) },
      newId(),
    ),
  );
  store.apply(({ profile: mine }) => {
    if (mine?.id !== id) return;
    mine.registered ??= hasUnsentName(mine)
      ? {}
      : { displayName: mine.displayName };
    Object.assign(mine.registered, changes);
  });
  return true;
}

/** My profile after a sync that was asked for when it stood as `asked`. */
export function syncedProfile(
  context: Pick<Context, "i18n">,
  profile: Profile,
  asked: Profile,
  { displayName, supporter }: SyncReply["profile"],
): Profile {
  const renamedElsewhere =
    displayName !== profile.displayName &&
    asked.displayName === profile.displayName &&
    !hasUnsentName(asked) &&
    !hasUnsentName(profile);
  if (!renamedElsewhere)
    return supporter === profile.supporter
      ? profile
      : { ...profile, supporter };
  return {
    ...profile,
    supporter,
    displayName,
    nameChosen: !madeUpNames(context).includes(displayName),
    registered: { ...profile.registered, displayName },
  };
}
