import type { Credentials } from "../../models/Profile";
import type { Context } from "../context";
import { StorageFailure } from "../failure";
import type { Recipe } from "../storage/store";
import { createTurns } from "../work";
import { becomeProfile, replaceLostProfile } from "./becomeProfile";
import { NoAnswer } from "./failures";
import { newCredentials, newProfile } from "./newProfile";

/** Keeps the keystore and the store agreed on whose phone this is. It needs no network. */
export interface Identity {
  /** The credentials of `state.profile`, which the first call makes or restores. */
  credentials(): Promise<Credentials>;
  /** Rejects if the phone is no longer that profile's. */
  amend(
    profileId: string,
    changes: Pick<Partial<Credentials>, "token" | "formerTokens">,
  ): Promise<void>;
  /**
   * `recipe` must put the incoming profile in the store. Wherever the process dies, the phone is
   * wholly the old profile or wholly the new. It does nothing if the phone is no longer `onlyFrom`.
   */
  switchProfile(
    incoming: Credentials,
    recipe: Recipe,
    onlyFrom?: string,
  ): Promise<void>;
}

function switched(former: Credentials, incoming: Credentials): Credentials {
  const { token, formerTokens = [] } = former;
  return { ...incoming, formerTokens: formerTokens.concat(token ?? []) };
}

export function createIdentity(context: Context): Identity {
  const { store, work } = context;
  const { keystore } = context.services;
  const inTurn = createTurns();
  let known: Credentials | null = null;
  let written = true;

  /** For what can be worked out again after a restart, so a failed write only waits for the next use. */
  async function keep(credentials: Credentials): Promise<Credentials> {
    known = credentials;
    written = false;
    const write = keystore.write(credentials).then(() => (written = true));
    await work.track(write, "sync.keystore");
    return credentials;
  }

  async function readOrMake(): Promise<Credentials> {
    const stored = await keystore.read();
    if (stored) return stored;
    const made = newCredentials(context);
    await keystore.write(made);
    return made;
  }

  async function establish(): Promise<Credentials> {
    if (known) return written ? known : keep(known);
    await store.load();
    if (store.get().live.storage === "unread")
      throw new StorageFailure("The profile cannot be read");

    const { incoming, ...credentials } = await readOrMake();
    const { profile } = store.get();
    if (incoming && incoming.profileId === profile?.id)
      return keep(switched(credentials, incoming));

    if (profile?.id !== credentials.profileId) {
      // If the server knows this profile, the first sync brings its name.
      const made = newProfile(context, credentials.profileId);
      if (!profile)
        store.apply((draft) => Object.assign(draft, { profile: made }));
      // A backup has brought the store without the secret that proves it.
      else if (profile.registered) store.apply(replaceLostProfile(made));
      else store.apply(becomeProfile(made));
    }
    known = credentials;
    return credentials;
  }

  return {
    credentials: () => inTurn(establish),
    amend: (profileId, changes) =>
      inTurn(async () => {
        const credentials = await establish();
        if (credentials.profileId !== profileId)
          throw new NoAnswer("The profile has changed");
        await keep({ ...credentials, ...changes });
      }),
    switchProfile: (incoming, recipe, onlyFrom) =>
      inTurn(async () => {
        const credentials = await establish();
        if (onlyFrom && credentials.profileId !== onlyFrom) return;
        await keystore.write({ ...credentials, incoming }).catch(() => {
          throw new StorageFailure("A keystore write failed");
        });
        await store.save(recipe);
        await keep(switched(credentials, incoming));
      }),
  };
}
