import assert from "node:assert/strict";
import { test } from "node:test";

import { audioRoutes, routes } from "@social-clock/contract";

import { readConfig } from "../src/config.ts";
import { groupOf, signUp } from "./support/api.ts";
import { alarmIn } from "./support/inputs.ts";
import { listenAs } from "./support/phone.ts";
import { spawnServer, startInstance } from "./support/process.ts";
import { lockRow, withServer } from "./support/server.ts";

const server = withServer();

test("settings have safe defaults, and tolerate blanks and stray spaces", () => {
  const config = readConfig({
    DATABASE_URL: " postgres://db/clock\r",
    PORT: "",
    LOG_LEVEL: "WARN",
  });
  const { databaseUrl, host, port, logLevel, metrics, trustProxy } = config;
  assert.deepEqual(
    [databaseUrl, host, port, logLevel, metrics, trustProxy],
    ["postgres://db/clock", "127.0.0.1", 3000, "warn", undefined, undefined],
  );
  assert.deepEqual(
    readConfig({
      DATABASE_URL: databaseUrl,
      TRUST_PROXY: "loopback, 192.0.2.0/24",
    }).trustProxy,
    ["loopback", "192.0.2.0/24"],
  );
});

test("bad settings stop the server with one line that names each, and no password", async (t) => {
  const instance = spawnServer(t, {
    DATABASE_URL: "mysql://me:hunter2@127.0.0.1/db",
    PORT: "http",
    TRUST_PROXY: "true",
  });
  assert.equal(await instance.exited, 1);
  assert.match(
    instance.log,
    /^The server could not start: DATABASE_URL must .*; PORT must .*; TRUST_PROXY must .*\n$/,
  );
  assert.ok(!instance.log.includes("hunter2"));
});

test("a database that is not UTF-8 stops the server with a message that names the encoding", async (t) => {
  const url = new URL(server.databaseUrl);
  const databaseName = `${url.pathname.slice(1)}_latin1`;
  url.pathname = databaseName;
  await server.query(
    `create database ${databaseName} encoding 'LATIN1' locale 'C' template template0`,
  );
  t.after(() => server.query(`drop database ${databaseName} with (force)`));

  const instance = spawnServer(t, { DATABASE_URL: url.href });
  assert.equal(await instance.exited, 1);
  assert.match(instance.log, /encoding UTF8, not LATIN1/);
});

test("SIGTERM to npm start reaches the server, which exits cleanly", async (t) => {
  const command = ["npm", "start", "-w", "server"];
  const instance = await startInstance(t, server.databaseUrl, {}, command);
  const socket = await listenAs(await signUp(instance.url));

  instance.child.kill("SIGTERM");
  assert.equal(await socket.closed(), 1012);
  assert.equal(await instance.exited, 0);
});

test("on SIGTERM the server finishes the write under way, closes its sockets and exits", async (t) => {
  const instance = await startInstance(t, server.databaseUrl);
  const mia = await signUp(instance.url);
  const { groupId } = await groupOf(mia);
  const line = await listenAs(mia);
  const lock = await lockRow(t, server, "groups", groupId);
  const write = mia.outcome("putAlarm", alarmIn(groupId));
  await lock.waitForBlocked(1);

  instance.child.kill("SIGTERM");
  assert.equal(await line.closed(), 1012);
  instance.child.kill("SIGTERM");
  await lock.release();
  assert.equal(await write, "ok");
  assert.equal(await instance.exited, 0);
});

test("a failure is logged without a token, secret, code or name", async (t) => {
  const instance = await startInstance(t, server.databaseUrl);
  const mia = await signUp(instance.url, "Zelda");
  const { groupId, code } = await groupOf(mia);
  await listenAs(mia);
  await mia.call("previewGroup", { code });
  await fetch(`${instance.url}/join/${code}?token=${mia.token}`);
  // PostgreSQL quotes the whole row, invite code and all, when a check fails.
  await server.query(
    "alter table groups add constraint planted check (name <> 'Zelda')",
  );
  const { status, body } = await mia.attempt("updateGroup", {
    groupId,
    name: "Zelda",
  });
  assert.deepEqual(
    [status, body.message],
    [500, "Something went wrong on the server."],
  );

  instance.child.kill("SIGTERM");
  await instance.exited;
  assert.match(instance.log, /violates check constraint/);
  for (const secret of [
    mia.token,
    mia.identity.recoverySecret,
    mia.id,
    code,
    "Zelda",
  ]) {
    assert.ok(!instance.log.includes(secret), secret);
  }
});

test("metrics are served only on their own port, by route name", async (t) => {
  const { url, metricsUrl } = await server.sibling(t, {
    metrics: { host: "127.0.0.1", port: 0 },
  });
  await signUp(url);
  assert.equal((await fetch(`${url}/metrics`)).status, 404);
  const text = await (await fetch(`${metricsUrl}/metrics`)).text();
  assert.match(
    text,
    /^http_request_duration_seconds_count{route="register",status="200"} 1$/m,
  );
  assert.match(text, /^feed_listening 1$/m);
});

test("the OpenAPI document describes every route of the contract", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const [name, { method, path }] of Object.entries({
    ...routes,
    ...audioRoutes,
  })) {
    assert.equal(
      paths[path.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()]
        .operationId,
      name,
    );
  }
  const { parameters, requestBody, responses, security } =
    paths["/groups/{groupId}/alarms/{id}"].put;
  const fieldsOf = ({ content }) =>
    content["application/json"].schema.properties;
  assert.deepEqual(
    parameters.map(({ name }) => name),
    ["groupId", "id", "Idempotency-Key"],
  );
  assert.deepEqual(fieldsOf(requestBody).hour, {
    type: "integer",
    minimum: 0,
    maximum: 23,
  });
  assert.equal(fieldsOf(requestBody).label.maxLength, 60);
  assert.ok(fieldsOf(responses[200]).version);
  assert.deepEqual(
    [security, paths["/profiles"].post.security],
    [[{ token: [] }], []],
  );
});

test("GET /time returns the time of the injected clock", async () => {
  const reply = await fetch(`${server.url}/time`);
  assert.deepEqual(await reply.json(), { now: server.time });
});

test("GET /time forbids caching", async () => {
  const reply = await fetch(`${server.url}/time`);
  assert.equal(reply.headers.get("cache-control"), "no-store");
});
