import {
  parseRequest,
  Refusal,
  type RouteName,
  routes,
} from "@social-clock/contract";

import type { CallOptions } from "../../../src/core/platform/backend";
import type { Context, Handlers, Host } from "../context";
import { prune } from "../history";
import { alarmHandlers } from "./alarms";
import { deleteProfile } from "./deleteProfile";
import { groupHandlers } from "./groups";
import { profileHandlers, register } from "./profiles";
import { soundHandlers } from "./sounds";
import { timerHandlers } from "./timers";

const handlers: Handlers = {
  ...profileHandlers,
  ...groupHandlers,
  ...alarmHandlers,
  ...timerHandlers,
  ...soundHandlers,
  deleteProfile,
};

export const reads: readonly RouteName[] = [
  "time",
  "sync",
  "previewGroup",
  "listActivity",
];

export function signIn(host: Host, token: string | undefined): Context {
  const session = host.data.sessions[token ?? ""];
  const profile = session && host.data.profiles[session.profileId];
  if (!profile) throw new Refusal("unauthorized", "This token is not valid");
  return { ...host, session, profile };
}

/** Answers one call, in JSON. */
export function answer(
  host: Host,
  name: RouteName,
  input: unknown,
  { token, idempotencyKey }: CallOptions,
): string {
  const now = host.now();
  prune(host.data, now);
  if (name === "time") return JSON.stringify({ now });
  if (name === "register") {
    const request = parseRequest(routes.register.input, input);
    return JSON.stringify(register(host, request));
  }
  const request: object = parseRequest(routes[name].input, input);
  const context = signIn(host, token);
  const handle = handlers[name] as (context: Context, input: unknown) => object;
  const run = () => JSON.stringify(handle(context, request));
  if (!idempotencyKey || reads.includes(name)) return run();
  const { groupId } = request as { groupId?: string };
  const key = `${context.profile.id}:${idempotencyKey}`;
  const { replies } = host.data;
  const reply = (replies[key] ??= {
    route: name,
    groupId,
    at: now,
    json: run(),
  });
  if (reply.route === name) return reply.json;
  throw new Refusal(
    "invalid",
    "This key was used for another call",
    "Idempotency-Key",
  );
}
