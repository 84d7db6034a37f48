import { readFileSync } from "node:fs";

import { createFakeBackend, slowMs } from "../../../dev/backend/fakeBackend";
import { createLocalBilling } from "../../../dev/backend/localBilling";

const id = "7b1e4c1a-52f0-4d0e-9d3c-0a4f6f1f2b11";
const identity = {
  id,
  recoverySecret: "a".repeat(64),
  displayName: "Mia",
  deviceZone: "Europe/Berlin",
  deviceId: id,
};
const clock = {
  now: () => Date.now(),
  after: (ms, callback) => setTimeout(callback, ms),
};
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

async function start(options) {
  const fake = createFakeBackend({ clock, ...options });
  const files = {
    readBytes: async (path) => new Uint8Array(readFileSync(path)),
    writeBytes: jest.fn(),
  };
  const { backend, push } = fake.connect({
    keystore: { read: async () => session },
    files,
  });
  const session = await backend.call("register", identity);
  const call = (route, input = {}) => backend.call(route, input, session);
  const createGroup = () => call("createGroup", { id, name: "Family" });
  return { ...fake, backend, push, files, session, call, createGroup };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("slow delays the request and the reply", async () => {
  const { switches, call } = await start();
  switches.slow = true;
  const sentAt = Date.now();
  const reply = call("time").then(({ now }) => [
    now - sentAt,
    Date.now() - sentAt,
  ]);
  await wait(10 * slowMs);
  expect(await reply).toEqual([slowMs, 2 * slowMs]);
});

test("unreachable fails without a refusal, and push asks for a sync afterwards", async () => {
  const { switches, push, createGroup } = await start();
  await push.register();
  await wait(0);
  const heard = jest.fn();
  push.onMessage(heard);
  switches.unreachable = true;
  await expect(createGroup()).rejects.toMatchObject({ name: "Error" });
  switches.unreachable = false;
  await wait(0);
  expect(heard.mock.calls).toEqual([[{ type: "sync" }]]);
  expect(jest.getTimerCount()).toBe(0);
});

test("refusing turns down changes, and still syncs", async () => {
  const { switches, call, createGroup } = await start();
  switches.refusing = true;
  await expect(createGroup()).rejects.toMatchObject({ status: 403 });
  expect(await call("sync")).toMatchObject({ groupIds: [] });
});

test("the same random bytes give the same run", async () => {
  async function run() {
    let next = 0;
    const randomBytes = (length) => Uint8Array.from({ length }, () => next++);
    const { createGroup, save } = await start({ randomBytes });
    await createGroup();
    return save();
  }
  expect(await run()).toEqual(await run());
});

test("a local purchase unlocks uploads, and both survive being saved as JSON", async () => {
  const first = await start();
  const account = { id: "Mia’s", owned: false, finished: false, next: "paid" };
  const billing = createLocalBilling(account);
  const { receipt } = await billing.purchase();
  await first.call("recordPurchase", await billing.unfinished());
  await billing.finish(receipt);
  expect(account).toMatchObject({ owned: true, finished: true });
  await first.createGroup();
  const file = { path: "server/test/fixtures/audio/tone.mp3" };
  await first.backend.uploadSound(
    { groupId: id, id, name: "Song", file },
    first.session,
  );

  const second = await start({
    saved: JSON.parse(JSON.stringify(first.save())),
  });
  await second.backend.downloadSound({ id, toPath: "/song" }, second.session);
  expect(second.files.writeBytes).toHaveBeenCalledWith(
    "/song",
    await first.files.readBytes(file.path),
  );
  expect(await second.call("sync")).toEqual(await first.call("sync"));
});

test.each(["cancelled", "pending"])(
  "a %s local purchase flips no flag",
  async (next) => {
    const billing = createLocalBilling({
      id,
      owned: false,
      finished: false,
      next,
    });
    expect(await billing.purchase()).toEqual({ outcome: next });
    expect(await billing.restore()).toEqual({ outcome: "none" });
  },
);
