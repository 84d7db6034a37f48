import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";

import { RefusalBody, routes } from "@social-clock/contract";
import * as v from "valibot";

/** The request for a route, with the input spread over its path, query and body. */
export function send(url, { method, path }, input, headers = {}) {
  const rest = { ...input };
  const filled = path.replace(/:(\w+)/g, (_, field) => {
    delete rest[field];
    return encodeURIComponent(input[field]);
  });
  const inQuery = method === "GET" || method === "DELETE";
  return fetch(
    url + filled + (inQuery ? `?${new URLSearchParams(rest)}` : ""),
    {
      method,
      headers: { "content-type": "application/json", ...headers },
      body: inQuery ? undefined : JSON.stringify(rest),
      signal: AbortSignal.timeout(30_000),
    },
  );
}

export function bearer(token) {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** Sync returns rows in the order of its query plan, which can change between two calls. */
function sortRowsById(changes) {
  for (const rows of Object.values(changes.rows))
    rows.sort((a, b) => a.id.localeCompare(b.id));
  return changes;
}

/** A caller. Every reply is checked against the contract. */
export function client(url, token?) {
  async function attempt(name, input = {}, key?) {
    const headers = {
      ...bearer(token),
      ...(key && { "idempotency-key": key }),
    };
    const reply = await send(url, routes[name], input, headers);
    const body = await reply.json();
    assert.deepEqual(
      body,
      v.parse(reply.ok ? routes[name].output : RefusalBody, body),
    );
    return {
      status: reply.status,
      headers: reply.headers,
      body,
      code: reply.ok ? "ok" : body.code,
    };
  }
  async function call(name, input = {}, key?) {
    const { status, body } = await attempt(name, input, key);
    assert.equal(status, 200, `${name}: ${JSON.stringify(body)}`);
    return body;
  }
  return {
    url,
    token,
    attempt,
    call,
    outcome: async (name, input = {}, key?) =>
      (await attempt(name, input, key)).code,
    snapshot: async (groupId) =>
      (await call("sync")).changes
        .map(sortRowsById)
        .find(({ group }) => group.id === groupId),
  };
}

export function newIdentity(displayName = "Mia", deviceZone = "Europe/Berlin") {
  const recoverySecret = randomBytes(32).toString("hex");
  return {
    id: randomUUID(),
    deviceId: randomUUID(),
    recoverySecret,
    displayName,
    deviceZone,
  };
}

export async function signIn(url, identity) {
  const { token } = await client(url).call("register", identity);
  return { ...client(url, token), id: identity.id, identity };
}

export function signUp(url, displayName?, zone?) {
  return signIn(url, newIdentity(displayName, zone));
}

export async function groupOf(owner, ...members) {
  const group = await owner.call("createGroup", {
    id: randomUUID(),
    name: "Home",
  });
  for (const member of members)
    await member.call("joinGroup", { code: group.inviteCode });
  return { groupId: group.id, code: group.inviteCode };
}

export function times(count, run) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}
