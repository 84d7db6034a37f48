import { EventEmitter } from "node:events";

import { feed } from "@social-clock/contract";

import { replyTimeoutMs } from "../../clients/feedLine";
import { createSocketPush } from "../../clients/socketPush";

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const sync = { type: "sync" };
let sockets;
let heard;
let keystore;
let push;

class ScriptedSocket extends EventEmitter {
  sent = [];
  closed = false;
  addEventListener = this.on;

  constructor(url) {
    super();
    this.url = url;
    sockets.push(this);
  }
  send(text) {
    this.sent.push(text);
  }
  close() {
    this.closed = true;
  }
  say(data) {
    this.emit("message", { data });
  }
  accept() {
    this.emit("open");
    this.say(JSON.stringify(sync));
  }
}

const store = (token) =>
  keystore.read.mockResolvedValue({ deviceId: "device", token });

async function connect() {
  await push.register();
  sockets[0].accept();
  return sockets[0];
}

/** Drops the newest socket, and gives the time until the next is opened. */
async function redialTime() {
  const droppedAt = Date.now();
  sockets.at(-1).emit("error");
  sockets.at(-1).emit("close", { code: 1006 });
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  heard = [];
  keystore = { read: jest.fn() };
  store("first");
  push = createSocketPush("https://clock.test/", keystore, {
    WebSocket: ScriptedSocket,
  });
  push.onMessage((message) => heard.push(message));
});
afterEach(() => jest.useRealTimers());

test("it opens one socket, and sends its token in a frame and not in the address", async () => {
  expect(await Promise.all([push.register(), push.register()])).toEqual([
    "device",
    "device",
  ]);
  sockets[0].accept();
  expect(sockets).toMatchObject([
    { url: "wss://clock.test/feed", sent: ["first"] },
  ]);
  expect(heard).toEqual([sync]);
});

test("it passes on only the messages that the contract knows", async () => {
  const socket = await connect();
  for (const data of [feed.pong, "{", '{"type":"new"}', new ArrayBuffer(1)])
    socket.say(data);
  expect(heard).toEqual([sync]);
  expect(socket.closed).toBe(false);
});

test("a busy feed still gets its pings", async () => {
  const socket = await connect();
  for (let ms = 0; ms < 2 * feed.heartbeatMs; ms += 1000) {
    await wait(1000);
    socket.say(JSON.stringify(sync));
  }
  expect(socket.sent).toEqual(["first", feed.ping, feed.ping]);
});

test("a socket that stops answering is replaced", async () => {
  await connect();
  await wait(feed.heartbeatMs + replyTimeoutMs + 500);
  expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
});

test("a socket that opens too late is replaced, and gets no token", async () => {
  await push.register();
  await wait(replyTimeoutMs + 500);
  sockets[0].accept();
  expect(sockets).toMatchObject([
    { closed: true, sent: [] },
    { closed: false },
  ]);
  expect(heard).toEqual([]);
});

test("it waits longer after each failure, up to 30 s and never in step, and starts afresh once heard", async () => {
  await push.register();
  const waits = [];
  for (const most of [
    500,
    1000,
    2000,
    4000,
    8000,
    16_000,
    ...Array(5).fill(30_000),
  ]) {
    waits.push(await redialTime());
    expect(waits.at(-1)).toBeGreaterThanOrEqual(most / 2);
    expect(waits.at(-1)).toBeLessThanOrEqual(most);
  }
  expect(new Set(waits.slice(-5)).size).toBeGreaterThan(1);
  sockets.at(-1).accept();
  expect(await redialTime()).toBeLessThanOrEqual(500);
});

test("registering again tests an open socket, and replaces a lost one at once", async () => {
  const socket = await connect();
  await push.register();
  expect(socket.sent).toEqual(["first", feed.ping]);
  socket.emit("close", { code: 1001 });
  await push.register();
  expect(sockets).toHaveLength(2);
});

test("a refused token asks for a sync, and the renewed one is used", async () => {
  (await connect()).emit("close", { code: feed.unauthorizedCloseCode });
  expect(heard).toEqual([sync, sync]);
  store("renewed");
  await wait(500);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual(["renewed"]);
});

test("it outlasts a locked keystore and a missing token", async () => {
  keystore.read.mockRejectedValue(new Error("locked"));
  await expect(push.register()).rejects.toThrow("keystore");
  store(null);
  await wait(500);
  expect(sockets).toEqual([]);
  store("late");
  await wait(1000);
  expect(sockets).toHaveLength(1);
});

test("unregistering leaves no socket or timer, even while it is dialling", async () => {
  await connect();
  store("renewed");
  await Promise.all([push.register(), push.unregister()]);
  expect(sockets).toMatchObject([{ closed: true }]);
  expect(jest.getTimerCount()).toBe(0);
});
