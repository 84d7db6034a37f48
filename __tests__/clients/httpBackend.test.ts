import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { isRefusal } from "@social-clock/contract";

import {
  callTimeoutMs,
  createHttpBackend,
  transferTimeoutMs,
} from "../../clients/httpBackend";

const id = "7b1e4c1a-52f0-4d0e-9d3c-0a4f6f1f2b11";
const session = { token: "secret" };
const deletion = { groupId: id, id, expectedVersion: 3 };
const forbidden = JSON.stringify({
  code: "forbidden",
  message: "Only editors",
});
const page = "<html>Sign in to the Wi-Fi</html>";

const files = { upload: jest.fn(), download: jest.fn() };
let received;
let respond;
let backend;

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  received = { method, url, headers, body: await text(request) };
  respond(response);
});

function replyWith(status, body) {
  respond = (response) => response.writeHead(status).end(body);
  files.upload.mockResolvedValue({ status, body });
  files.download.mockResolvedValue({ status });
}

const failureOf = (call) =>
  call.then(
    () => "none",
    (error) => (isRefusal(error) ? error.code : "not heard from"),
  );
const remove = () => backend.call("deleteAlarm", deletion, session);
const upload = () =>
  backend.uploadSound({ groupId: id, id, name: "Song", file: {} }, session);
const download = () => backend.downloadSound({ id, toPath: "/song" }, session);

beforeAll(async () => {
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  backend = createHttpBackend(
    `http://127.0.0.1:${server.address().port}/api/`,
    files,
  );
});
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().closeAllConnections());

test("fields fill the path, and the rest go in a deletion's query", async () => {
  replyWith(200, "{}");
  await backend.call("deleteAlarm", deletion, {
    ...session,
    idempotencyKey: "once",
  });
  expect(received).toMatchObject({
    method: "DELETE",
    url: `/api/groups/${id}/alarms/${id}?expectedVersion=3`,
    headers: { authorization: "Bearer secret", "idempotency-key": "once" },
    body: "",
  });
});

test("text stays text in the path and the body", async () => {
  replyWith(200, "{}");
  await backend.call("setRole", {
    groupId: "a/b?c",
    profileId: "$&",
    role: "朝",
  });
  expect(received).toMatchObject({
    url: "/api/groups/a%2Fb%3Fc/members/%24%26",
    body: '{"role":"朝"}',
  });
});

test("our server's no is a refusal, on calls and on transfers", async () => {
  replyWith(403, forbidden);
  for (const call of [remove, upload, download])
    expect(await failureOf(call())).toBe("forbidden");
});

test.each([
  ["a proxy's 403 page", 403, page],
  ["a gateway's JSON", 404, '{"code":404,"message":"No route"}'],
  ["our words under another status", 502, forbidden],
  ["a bare 401", 401, ""],
])("%s is no refusal", async (_, status, body) => {
  replyWith(status, body);
  for (const call of [remove, upload, download])
    expect(await failureOf(call())).toBe("not heard from");
});

test.each([page, "", "null"])(
  "a 200 that says %j confirms nothing",
  async (body) => {
    replyWith(200, body);
    for (const call of [remove, upload])
      expect(await failureOf(call())).toBe("not heard from");
  },
);

test("a reply must fit the contract, but may have more fields", async () => {
  replyWith(200, '{"now":"noon"}');
  expect(await failureOf(backend.call("time", {}))).toBe("not heard from");
  replyWith(200, '{"now":5,"later":true}');
  expect(await backend.call("time", {})).toEqual({ now: 5 });
});

test("a reply that stalls halfway is given up, and its connection closed", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const arrived = new Promise((resolve) => (respond = resolve));
  const failure = failureOf(remove());
  const response = await arrived;
  await new Promise((resolve) => response.writeHead(200).write("{", resolve));
  const closed = new Promise((resolve) => response.on("close", resolve));
  jest.advanceTimersByTime(callTimeoutMs);
  expect(await failure).toBe("not heard from");
  await closed;
});

test("a transfer that never ends is given up", async () => {
  jest.useFakeTimers();
  files.upload.mockReturnValue(new Promise(() => {}));
  const failure = failureOf(upload());
  jest.advanceTimersByTime(transferTimeoutMs);
  expect(await failure).toBe("not heard from");
});
