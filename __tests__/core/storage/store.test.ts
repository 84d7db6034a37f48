import { createVirtualTime } from "../../../dev/phone/virtualTime";
import { createStore } from "../../../src/core/storage/store";
import { createWork } from "../../../src/core/work";
import { defaultSettings } from "../../../src/models/Settings";

const [first, second] = [1, 2].map(
  (n) => `00000000-0000-4000-8000-00000000000${n}`,
);
const alarmRow = (id) =>
  JSON.stringify({
    ...{ id, groupId: null, ownerProfileId: null, updatedBy: null },
    ...{ updatedAt: 0, setAt: 0, version: 1, revision: 0 },
    ...{ hour: 7, minute: 0, repeatDays: [], label: "", soundId: "harp" },
    ...{ vibrate: true, snoozeMin: 10, enabled: true },
  });
const twoAlarms = () => ({
  formatVersion: "1",
  [`alarms/${first}`]: alarmRow(first),
  [`alarms/${second}`]: alarmRow(second),
});
const setVolume =
  (volume) =>
  ({ settings }) =>
    (settings.volume = volume);

/** `failing` is "read", "write", or "reply" for a write that lands and reports failure. */
async function launch(rows = {}, failing = "") {
  const clock = createVirtualTime(1000);
  const disk = { rows, failing, writes: [] };
  const failAt = (step) => {
    if (disk.failing === step) throw new Error(`No ${step}`);
  };
  const storage = {
    async readAll() {
      failAt("read");
      return { ...rows };
    },
    async write(changes) {
      failAt("write");
      disk.writes.push(Object.keys(changes));
      Object.assign(rows, changes);
      failAt("reply");
    },
    remove: async (keys) => keys.forEach((key) => delete rows[key]),
  };
  const crashReports = { record: jest.fn() };
  const store = createStore(
    { storage, clock, crashReports },
    createWork(crashReports),
    { storage: "loading" },
  );
  await store.load();
  await clock.settle();
  return { store, disk, clock, crashReports };
}

const afterRestart = async ({ rows }) => (await launch(rows)).store.get();

describe("writing", () => {
  it("stores only the rows that changed, in one write", async () => {
    const { store, disk } = await launch(twoAlarms());
    await store.save((draft) => {
      delete draft.alarms[first];
      draft.settings.volume = 5;
    });
    expect(disk.writes).toEqual([["settings", `alarms/${first}`]]);
    expect(Object.keys((await afterRestart(disk)).alarms)).toEqual([second]);
    expect(disk.rows).not.toHaveProperty([`alarms/${first}`]);
  });

  it("shows a saved edit only once it is stored, and never if that fails", async () => {
    const { store, disk } = await launch();
    const saving = store.save(setVolume(5));
    expect(store.get().settings).toEqual(defaultSettings);
    await saving;
    disk.failing = "write";
    await expect(store.save(setVolume(6))).rejects.toThrow("write failed");
    expect(store.get().settings.volume).toBe(5);
  });

  it("shows an applied change at once, and stores it when storage is back", async () => {
    const { store, disk, clock } = await launch();
    disk.failing = "write";
    store.apply(setVolume(5));
    expect(store.get().settings.volume).toBe(5);
    await expect(store.flush()).rejects.toThrow("write failed");
    await clock.advance(5000);
    disk.failing = "";
    await clock.advance(2000);
    expect((await afterRestart(disk)).settings.volume).toBe(5);
  });

  it("keeps both a saved edit and a change applied during its write", async () => {
    const { store, disk, clock } = await launch();
    const saving = store.save(({ settings }) => (settings.volume += 1));
    await Promise.resolve();
    store.apply(({ settings }) => (settings.theme = "dark"));
    await saving;
    await clock.settle();
    expect((await afterRestart(disk)).settings).toMatchObject({
      volume: 81,
      theme: "dark",
    });
  });

  it("undoes, with its next write, one that landed although it reported failure", async () => {
    const { store, disk } = await launch(twoAlarms());
    disk.failing = "reply";
    await expect(
      store.save(({ alarms }) => delete alarms[first]),
    ).rejects.toThrow("write failed");
    disk.failing = "";
    await store.save(setVolume(5));
    expect((await afterRestart(disk)).alarms).toEqual(store.get().alarms);
  });

  it("restores the rows of a failed save without waiting for another change", async () => {
    const { store, disk, clock } = await launch(twoAlarms());
    disk.failing = "reply";
    await expect(
      store.save(({ alarms }) => delete alarms[first]),
    ).rejects.toThrow("write failed");
    disk.failing = "";
    await clock.advance(2000);
    expect(Object.keys((await afterRestart(disk)).alarms)).toEqual([
      first,
      second,
    ]);
  });

  it("tells every listener of one change before the next, though one throws", async () => {
    const { store, crashReports } = await launch();
    const heard = [];
    store.subscribe(({ settings }) => {
      if (settings.volume === 2) throw new Error("Deaf");
      store.apply(setVolume(2));
    });
    store.subscribe((state, previous) =>
      heard.push([previous.settings.volume, state.settings.volume]),
    );
    store.apply(setVolume(1));
    expect(heard).toEqual([
      [80, 1],
      [1, 2],
    ]);
    expect(crashReports.record).toHaveBeenCalledTimes(1);
  });
});

describe("reading", () => {
  it.each([
    ["cut short", '{"id":'],
    ["of the wrong shape", '{"hour":25}'],
  ])(
    "sets aside a row that is %s, keeps the rest and says so once",
    async (_, text) => {
      const { store, disk } = await launch({
        ...twoAlarms(),
        [`alarms/${first}`]: text,
      });
      expect(store.get().live.storage).toBe("partial");
      expect(Object.keys(store.get().alarms)).toEqual([second]);
      expect(await afterRestart(disk)).toMatchObject({
        live: { storage: "whole" },
        notices: [{ type: "dataSetAside" }],
      });
      expect(disk.rows[`setAside/1000/alarms/${first}`]).toBe(text);
    },
  );

  it("writes nothing after a failed read, then tries again and replays what was applied", async () => {
    const { store, disk, clock } = await launch(twoAlarms(), "read");
    expect(store.get().live.storage).toBe("unread");
    await expect(store.save(setVolume(6))).rejects.toThrow("not been read");
    store.apply(setVolume(5));
    await clock.settle();
    expect(disk.writes).toEqual([]);

    disk.failing = "";
    await clock.advance(2000);
    const { alarms, settings } = await afterRestart(disk);
    expect([Object.keys(alarms), settings.volume]).toEqual([
      [first, second],
      5,
    ]);
  });

  it("leaves a later release's store alone", async () => {
    const { store, disk, clock } = await launch({
      formatVersion: "2",
      alarms: "a new shape",
    });
    store.apply(setVolume(5));
    await clock.advance(60_000);
    expect(store.get().live.storage).toBe("unread");
    expect(disk.writes).toEqual([]);
  });
});
