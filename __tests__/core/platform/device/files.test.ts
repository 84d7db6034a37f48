import { existsSync, readdirSync, writeFileSync } from "node:fs";

import { services } from "./support/adapters";
import { idle, native, setAppState } from "./support/android";
import { nativeFs, root } from "./support/nativeFs";

const { files, picker, share } = services;

describe("a download", () => {
  const toPath = files.soundPath("bell.mp3");
  function download(reply) {
    nativeFs.downloadFile.mockImplementationOnce(async ({ toFile }) => {
      writeFileSync(toFile, "bytes");
      return reply();
    });
    return files.download({
      url: "https://clock.invalid/bell",
      headers: { authorization: "Bearer t" },
      toPath,
    });
  }
  afterEach(() => files.remove(toPath));

  test("lands among the sounds, also over an older copy", async () => {
    await download(() => ({ statusCode: 200 }));
    expect(await download(() => ({ statusCode: 200 }))).toEqual({
      status: 200,
    });
    expect(await files.listSounds()).toEqual(["bell.mp3"]);
    expect(nativeFs.downloadFile.mock.lastCall[0].headers).toEqual({
      authorization: "Bearer t",
    });
  });

  test("leaves no file when it is refused or cut off", async () => {
    expect(await download(() => ({ statusCode: 403 }))).toEqual({
      status: 403,
    });
    await expect(
      download(() => Promise.reject(new Error("reset"))),
    ).rejects.toThrow("reset");
    expect(await files.listSounds()).toEqual([]);
    expect(readdirSync(`${root}/cache`)).toEqual([]);
  });
});

test("an export is written to the cache as UTF-8, and cleared", async () => {
  const path = await files.writeTemporary("profile.json", "Zoë 朝 🌅");
  expect(path.startsWith(`${root}/cache/`)).toBe(true);
  expect(await files.readText(path)).toBe("Zoë 朝 🌅");
  await files.clearTemporary();
  await files.clearTemporary();
  expect(existsSync(path)).toBe(false);
});

describe("the picker", () => {
  const { pick, keepLocalCopy } = native.RNDocumentPicker;

  test("gives a copy with its true size, under a path of its own making", async () => {
    writeFileSync(`${root}/my copy.MP3`, "12345");
    pick.mockResolvedValueOnce([
      {
        uri: "content://1",
        name: "../Früh.MP3",
        type: "audio/mpeg",
        nativeType: "audio/mpeg",
        size: null,
      },
    ]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: "success", localUri: `file://${root}/my%20copy.MP3` },
    ]);
    expect(await picker.pick("audio")).toEqual({
      path: `${root}/my copy.MP3`,
      name: "../Früh.MP3",
      sizeBytes: 5,
    });
    expect(keepLocalCopy.mock.lastCall[0].files).toEqual([
      { uri: "content://1", fileName: "picked.MP3" },
    ]);
  });

  test("gives null on a cancel, and rejects when the copy fails", async () => {
    pick.mockRejectedValueOnce({ code: "OPERATION_CANCELED" });
    expect(await picker.pick("any")).toBeNull();

    pick.mockResolvedValueOnce([
      { uri: "content://1", name: null, type: null },
    ]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: "error", copyError: "No space" },
    ]);
    await expect(picker.pick("any")).rejects.toThrow("No space");
  });
});

describe("the share sheet", () => {
  test("treats a cancel as no failure", async () => {
    native.RNShare.open.mockResolvedValueOnce({ success: false });
    await share.text("Join us");
    expect(native.RNShare.open.mock.lastCall[0].message).toBe("Join us");
  });

  test("keeps a file in use until the user is back from the other app", async () => {
    const closed = jest.fn();
    share.file("/cache/my profile.json", "application/json").then(closed);
    await idle();
    expect(JSON.stringify(native.RNShare.open.mock.lastCall)).toContain(
      "file:///cache/my%20profile.json",
    );
    expect(closed).not.toHaveBeenCalled();
    setAppState("active");
    await idle();
    expect(closed).toHaveBeenCalled();
  });
});
