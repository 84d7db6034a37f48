import { audioRoutes, Refusal, routes } from "@social-clock/contract";
import { sql } from "kysely";

import type { Context } from "../context.ts";
import type { Caller } from "./caller.ts";

export const allRoutes = { ...routes, ...audioRoutes };
export type AnyRouteName = keyof typeof allRoutes;

/** What a handler knows of a request, besides its input. */
export interface Call {
  context: Context;
  route: AnyRouteName;
  now: number;
  address: string;
  tokenHash: Buffer | undefined;
  idempotencyKey: string | undefined;
}

export function unauthorized(): never {
  throw new Refusal("unauthorized", "The token is missing or no longer valid.");
}

export function callerQuery(call: Call) {
  return sql<Caller>`
    select p.id as "profileId", d.id as "deviceId", p.display_name as "displayName", d.zone
    from devices d join profiles p on p.id = d.profile_id
    where d.token_hash = ${call.tokenHash ?? unauthorized()}`;
}

export async function authenticate(call: Call): Promise<Caller> {
  const { rows } = await callerQuery(call).execute(call.context.db);
  return rows[0] ?? unauthorized();
}
