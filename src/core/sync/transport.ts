import { isRefusal } from "@social-clock/contract";

import type { Credentials } from "../../models/Profile";
import type { Context } from "../context";
import type { Backend } from "../platform/backend";
import { isRefusedAs, NoAnswer } from "./failures";

/** The backend's `call`, keeping `live.reachable` true to it. It rejects with a `Refusal` or a `NoAnswer`. */
export function createTransport({ services, store }: Context): Backend["call"] {
  let started = 0;
  let newestSettled = 0;

  return async (route, input, options) => {
    const order = ++started;
    let reachable = true;
    try {
      return await services.backend.call(route, input, options);
    } catch (error) {
      reachable = isRefusal(error) && error.code !== "unavailable";
      throw isRefusal(error) ? error : new NoAnswer(String(error));
    } finally {
      // An old call that times out says nothing against a newer one that was answered.
      if (order > newestSettled) {
        newestSettled = order;
        store.apply(({ live }) => Object.assign(live, { reachable }));
      }
    }
  };
}

/** A zone that the server does not know must not keep the phone from its groups. */
export async function withZoneOrUtc<Result>(
  zone: string,
  send: (zone: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await send(zone);
  } catch (error) {
    if (isRefusedAs(error, "invalid") && /zone$/i.test(error.field ?? ""))
      return send("UTC");
    throw error;
  }
}

/** Registers the profile if the server does not have it. A repeat never changes its name. */
export async function fetchToken(
  send: Backend["call"],
  { profileId, recoverySecret, deviceId }: Credentials,
  displayName: string,
  zone: string,
): Promise<string> {
  const login = { id: profileId, recoverySecret, deviceId, displayName };
  const { token } = await withZoneOrUtc(zone, (deviceZone) =>
    send("register", { ...login, deviceZone }),
  );
  return token;
}
