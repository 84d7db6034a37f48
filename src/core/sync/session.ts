import type {
  RouteInput,
  RouteName,
  RouteOutput,
} from "@social-clock/contract";

import type { Credentials } from "../../models/Profile";
import type { Context } from "../context";
import type { Backend } from "../platform/backend";
import { isFinalRefusal, isRefusedAs, NoAnswer } from "./failures";
import type { Identity } from "./identity";
import { fetchToken } from "./transport";

/** Calls as the present profile. One begun for a profile is never sent as another, nor is its reply given to another. */
export interface Session {
  /** Registers, or renews a refused token, as needed. So `call` may run twice. */
  withToken<Result>(call: (token: string) => Promise<Result>): Promise<Result>;
  request<Name extends RouteName>(
    route: Name,
    input: RouteInput<Name>,
    idempotencyKey?: string,
  ): Promise<RouteOutput<Name>>;
}

interface SessionParts {
  identity: Identity;
  send: Backend["call"];
  onToken(): void;
  /** The server will never again give a token for this profile. */
  onProfileGone(profileId: string): Promise<void>;
}

export function createSession(
  { store }: Context,
  { identity, send, onToken, onProfileGone }: SessionParts,
): Session {
  /** By profile id. Each registration voids the token before it, so calls share one. */
  const renewals = new Map<string, Promise<string>>();

  function stillAs(profileId: string) {
    const { profile } = store.get();
    if (profile?.id !== profileId)
      throw new NoAnswer("The profile has changed");
    return profile;
  }

  async function register(credentials: Credentials): Promise<string> {
    const { profileId } = credentials;
    try {
      const { displayName } = stillAs(profileId);
      const { zone } = store.get().live;
      const token = await fetchToken(send, credentials, displayName, zone);
      await identity.amend(profileId, { token });
      // The server may have forgotten this device.
      store.apply(({ profile }) => delete profile?.registered?.pushToken);
      onToken();
      return token;
    } catch (error) {
      // A secret that never worked came from a damaged file. One that did is not given up.
      if (
        isRefusedAs(error, "profile_deleted") ||
        (isRefusedAs(error, "wrong_secret") && credentials.token === null)
      )
        await onProfileGone(profileId);
      // It must not pass for a refusal of the call that needed the token.
      throw isFinalRefusal(error) ? new NoAnswer(error.message) : error;
    }
  }

  async function tokenFor(
    profileId: string,
    refused?: string,
  ): Promise<string> {
    const credentials = await identity.credentials();
    stillAs(profileId);
    if (credentials.token && credentials.token !== refused)
      return credentials.token;
    const renewal =
      renewals.get(profileId) ??
      register(credentials).finally(() => renewals.delete(profileId));
    renewals.set(profileId, renewal);
    return renewal;
  }

  async function withToken<Result>(call: (token: string) => Promise<Result>) {
    const profileId =
      store.get().profile?.id ?? (await identity.credentials()).profileId;
    const attempt = async (token: string) => {
      stillAs(profileId);
      return call(token).finally(() => stillAs(profileId));
    };
    const token = await tokenFor(profileId);
    try {
      return await attempt(token);
    } catch (error) {
      if (!isRefusedAs(error, "unauthorized")) throw error;
      return attempt(await tokenFor(profileId, token));
    }
  }

  return {
    withToken,
    request: (route, input, idempotencyKey) =>
      withToken((token) => send(route, input, { token, idempotencyKey })),
  };
}
