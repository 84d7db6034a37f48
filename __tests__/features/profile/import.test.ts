import { randomUUID } from "node:crypto";

import { limits } from "@social-clock/contract";

import { describeImport } from "../../../src/features/profile/services/consequences";
import {
  addPersonal,
  dismissEverything,
  rang,
  until,
} from "../../core/ringing/scene";
import {
  createFamily,
  createScene,
  failEvery,
  rename,
  stateOf,
} from "../../core/sync/scene";
import { exportText, importFile, snapshotDevice } from "./support";

/** `text` is an export with three daily alarms. `target` is another phone, with an alarm at 09:00. */
async function createFixture(targetSetup = {}) {
  const scene = createScene();
  const source = await scene.openPhone();
  await rename(source, "Jürgen");
  for (const minute of [0, 15, 30])
    await addPersonal(source, { minute, label: "Frühstück" });
  const text = await exportText(source);
  source.powerOff();
  const target = await scene.openPhone(targetSetup);
  await addPersonal(target, { hour: 9 });
  return { text, target };
}

const overrideFields = (fields) => (text) =>
  JSON.stringify({ ...JSON.parse(text), ...fields });

const overrideAlarm = (fields) => (text) => {
  const [alarm] = JSON.parse(text).alarms;
  return overrideFields({ alarms: [{ ...alarm, ...fields }] })(text);
};

describe("profile import", () => {
  it.each([
    ["online", false],
    ["offline", true],
  ])(
    "arms the file's alarms in place of the phone's, %s",
    async (_, airplane) => {
      const { text, target } = await createFixture({ airplane });
      await importFile(target, text);
      target.kill();
      dismissEverything(target);
      await until(target, "10:00");
      expect(rang(target)).toEqual(["07:00", "07:15", "07:30"]);
    },
  );

  it.each([
    ["arms a one-off alarm that is still ahead", "06:30", ["07:00"]],
    ["does not arm a one-off alarm that passed after the export", "12:00", []],
  ])("%s", async (_, importTime, expectedRings) => {
    const scene = createScene();
    const source = await scene.openPhone();
    await addPersonal(source, { repeatDays: [] });
    const text = await exportText(source);
    source.powerOff();
    await until(source, importTime);
    const target = await scene.openPhone();
    await importFile(target, text);
    target.kill();
    dismissEverything(target);
    await until(target, "Wed 08:00");
    expect(rang(target)).toEqual(expectedRings);
  });

  it.each([
    ["a byte-order mark", (text) => `\ufeff${text}`],
    ["CRLF line endings", (text) => text.replaceAll("\n", "\r\n")],
    [
      "tabs and unescaped UTF-8",
      (text) => JSON.stringify(JSON.parse(text), null, "\t"),
    ],
    ["no whitespace", (text) => JSON.stringify(JSON.parse(text))],
    ["exactly 5 MB", (text) => text.padEnd(limits.profileFileBytes)],
  ])("reads a file with %s like the original", async (_, transform) => {
    const { text, target } = await createFixture();
    expect(await importFile(target, transform(text))).toBe("imported");
    expect(await exportText(target)).toBe(text);
  });

  it.each(["profile (1).txt", "ATT00001.bin", "backup"])(
    "reads a file that was renamed to %s",
    async (fileName) => {
      const { text, target } = await createFixture();
      expect(await importFile(target, text, fileName)).toBe("imported");
    },
  );

  it("removes the picker's copy of the file", async () => {
    const { text, target } = await createFixture();
    await importFile(target, text);
    expect(target.data.files).toEqual({});
  });

  it("restores a deleted profile's alarms and keeps the present profile's groups", async () => {
    const { anna, ben, groupId } = await createFamily();
    await addPersonal(ben, { label: "Market" });
    const text = await exportText(ben);
    await ben.core.sync.deleteProfile();
    await importFile(anna, text);
    const { groups, alarms } = stateOf(anna);
    expect(Object.values(alarms)).toMatchObject([{ label: "Market" }]);
    expect(Object.keys(groups)).toEqual([groupId]);
  });

  it("warns about a group that the present profile owns", async () => {
    const { anna, ben } = await createFamily();
    const file = JSON.parse(await exportText(ben));
    expect(describeImport(anna.core.i18n.t, stateOf(anna), file)).toContain(
      "You own Family. Nobody will be able to manage it",
    );
  });

  it("does not warn about groups when the file is of the present profile", async () => {
    const { anna } = await createFamily();
    const file = JSON.parse(await exportText(anna));
    expect(describeImport(anna.core.i18n.t, stateOf(anna), file)).not.toMatch(
      /Family|groups/,
    );
  });
});

describe("a refused import changes nothing", () => {
  async function expectRefusal(transform, expectedMessage) {
    const { text, target } = await createFixture();
    const snapshot = snapshotDevice(target);
    expect(await importFile(target, transform(text))).toEqual(expectedMessage);
    expect(snapshotDevice(target)).toBe(snapshot);
  }

  const clock = {
    id: randomUUID(),
    zone: "Asia/Tokyo",
    cityLabel: "Tokyo",
    order: 0,
  };
  const preset = {
    id: randomUUID(),
    label: "",
    soundId: "harp",
    vibrate: true,
    durationSec: 60,
  };
  const rounds = { workSec: 60, breakSec: 60, count: 2 };

  it.each([
    ["a truncated file", "incomplete", (text) => text.slice(0, -40)],
    ["an empty file", "incomplete", () => ""],
    ["another app's JSON", "another kind of file", () => '{"formatVersion":7}'],
    [
      "a wrong recovery secret",
      "secret doesn't match",
      overrideFields({ recoverySecret: "0".repeat(64) }),
    ],
    ["hour 24", "alarms.0.hour", overrideAlarm({ hour: 24 })],
    [
      "a misspelt optional key",
      "alarms.0.pausedUntl",
      (text) => text.replace("pausedUntil", "pausedUntl"),
    ],
    [
      "both weekdays and a date",
      "alarms.0",
      overrideAlarm({ date: "2027-02-01" }),
    ],
    [
      "a pinned alarm without a zone",
      "alarms.0",
      overrideAlarm({ zoneMode: "group" }),
    ],
    [
      "an unknown zone",
      "alarms.0",
      overrideAlarm({ zoneMode: "group", groupZone: "Europe/Berlinn" }),
    ],
    [
      "rounds that disagree with the duration",
      "presets.0",
      overrideFields({ presets: [{ ...preset, rounds }] }),
    ],
    [
      "a duplicate id",
      "worldClocks",
      overrideFields({ worldClocks: [clock, clock] }),
    ],
    [
      "an empty city label",
      "worldClocks.0.cityLabel",
      overrideFields({ worldClocks: [{ ...clock, cityLabel: "" }] }),
    ],
  ])("for %s, and names the cause", (_, expectedCause, transform) =>
    expectRefusal(
      transform,
      expect.stringMatching(
        `^This file isn't a valid profile\n.*${expectedCause}`,
      ),
    ),
  );

  it("for a newer format, and says to update the app", () =>
    expectRefusal(
      overrideFields({ formatVersion: 2, alarms: {} }),
      expect.stringContaining("Update the app"),
    ));

  it("for a file over 5 MB, and names the limit", () =>
    expectRefusal(
      (text) => text.padEnd(limits.profileFileBytes + 1),
      expect.stringContaining("larger than 5 MB"),
    ));

  it("for 1,001 alarms, and names the limit", () =>
    expectRefusal((text) => {
      const [alarm] = JSON.parse(text).alarms;
      const alarms = Array.from({ length: 1001 }, () => ({
        ...alarm,
        id: randomUUID(),
      }));
      return overrideFields({ alarms })(text);
    }, expect.stringContaining("at most 1000")));

  it.each(["latin1", "utf16le"])("for %s, and asks for UTF-8", (encoding) =>
    expectRefusal(
      (text) => Buffer.from(JSON.stringify(JSON.parse(text)), encoding),
      expect.stringContaining("save it as UTF-8"),
    ),
  );

  it.each([
    ["files.readText", "The file couldn't be opened"],
    ["keystore.write", "Your change could not be saved"],
  ])("when %s fails", async (call, expectedMessage) => {
    const { text, target } = await createFixture();
    const snapshot = snapshotDevice(target);
    failEvery(target, call);
    expect(await importFile(target, text)).toContain(expectedMessage);
    expect(snapshotDevice(target)).toBe(snapshot);
  });
});
