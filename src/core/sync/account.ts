import {
  DisplayName,
  Id,
  parseRequest,
  RecoverySecret,
} from "@social-clock/contract";
import * as v from "valibot";

import type { Context } from "../context";
import type { Backend } from "../platform/backend";
import type { Recipe } from "../storage/store";
import { becomeProfile, replaceLostProfile } from "./becomeProfile";
import { isFinalRefusal, isRefusedAs } from "./failures";
import type { Identity } from "./identity";
import { madeUpNames, newCredentials, newProfile } from "./newProfile";
import type { Session } from "./session";
import { fetchToken } from "./transport";

const ImportedProfile = v.object({
  profileId: Id,
  recoverySecret: RecoverySecret,
  displayName: DisplayName,
});
export type ImportedProfile = v.InferOutput<typeof ImportedProfile>;

/** The ways in which a phone goes from one profile to another. */
export function createAccount(
  context: Context,
  identity: Identity,
  send: Backend["call"],
) {
  const { store } = context;
  let deleting = false;

  function startAfresh(from: string): Promise<void> {
    const credentials = newCredentials(context);
    const become = deleting ? becomeProfile : replaceLostProfile;
    const profile = newProfile(context, credentials.profileId);
    return identity.switchProfile(credentials, become(profile), from);
  }

  async function adoptProfile(imported: ImportedProfile, recipe: Recipe) {
    const { displayName, ...login } = parseRequest(ImportedProfile, imported);
    const own = await identity.credentials();
    if (
      own.profileId === login.profileId &&
      (own.token !== null || own.recoverySecret === login.recoverySecret)
    )
      return store.save(recipe);

    const incoming = { ...newCredentials(context), ...login };
    const { online, zone } = store.get().live;
    try {
      // Only the server can tell a damaged secret, and it is best told before anything is replaced.
      if (online)
        incoming.token = await fetchToken(send, incoming, displayName, zone);
    } catch (error) {
      if (isRefusedAs(error, "wrong_secret")) throw error;
      // A deleted profile cannot be adopted, so the present one stays and only `recipe` runs.
      if (isRefusedAs(error, "profile_deleted")) return store.save(recipe);
    }

    const become = becomeProfile({
      ...newProfile(context, login.profileId),
      displayName,
      nameChosen: !madeUpNames(context).includes(displayName),
      // The file may be older than the name on the server.
      registered: { displayName },
    });
    await identity.switchProfile(incoming, (draft) => {
      become(draft);
      recipe(draft);
    });
  }

  async function deleteProfile(session: Session) {
    const { profileId } = await identity.credentials();
    deleting = true;
    try {
      await session.request("deleteProfile", {});
      await startAfresh(profileId);
    } catch (error) {
      // Another call may have found the profile gone, and started afresh, before this one returned.
      if (store.get().profile?.id === profileId) throw error;
    } finally {
      deleting = false;
    }
  }

  async function signOutFormerProfiles() {
    const { profileId, formerTokens = [] } = await identity.credentials();
    if (formerTokens.length === 0) return;
    for (const token of formerTokens) {
      await send("signOut", {}, { token }).catch((error: unknown) => {
        if (!isRefusedAs(error, "unauthorized") && !isFinalRefusal(error))
          throw error;
      });
    }
    await identity.amend(profileId, { formerTokens: [] });
  }

  return { startAfresh, adoptProfile, deleteProfile, signOutFormerProfiles };
}
