import type { Files, LocalFile } from "../../src/core/platform/files";
import type { Hardware } from "./hardware";

export interface SimulatedFiles extends Files {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

/** A file outside the app: one that the user picks, or one that went through the share sheet. */
export interface OutsideFile {
  name: string;
  bytes: Uint8Array;
}

const soundsFolder = "/files/sounds/";
const temporaryFolder = "/cache/share/";

export function createFileSystem({ data }: Hardware): SimulatedFiles {
  const pathsIn = (folder: string) =>
    Object.keys(data.files).filter((path) => path.startsWith(folder));

  async function readBytes(path: string) {
    const bytes = data.files[path];
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array) {
    data.files[path] = bytes;
  }

  async function remove(path: string) {
    delete data.files[path];
  }

  return {
    readBytes,
    writeBytes,
    remove,
    soundPath: (fileKey) => soundsFolder + fileKey,
    listSounds: async () =>
      pathsIn(soundsFolder).map((path) => path.slice(soundsFolder.length)),
    // A phone's file reader leaves a byte-order mark in the text.
    readText: async (path) =>
      new TextDecoder("utf-8", { ignoreBOM: true }).decode(
        await readBytes(path),
      ),
    async writeTemporary(name, text) {
      await writeBytes(temporaryFolder + name, new TextEncoder().encode(text));
      return temporaryFolder + name;
    },
    async clearTemporary() {
      pathsIn(temporaryFolder).forEach(remove);
    },
    async move(fromPath, toPath) {
      await writeBytes(toPath, await readBytes(fromPath));
      await remove(fromPath);
    },
    async download({ url, headers, toPath }) {
      const reply = await fetch(url, { headers });
      const bytes = new Uint8Array(await reply.arrayBuffer());
      if (reply.status === 200) await writeBytes(toPath, bytes);
      return { status: reply.status };
    },
    async upload({ url, headers, fields, file, onProgress }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields))
        body.append(name, value);
      body.append(
        "file",
        new Blob([Uint8Array.from(await readBytes(file.path))]),
        file.name,
      );
      const reply = await fetch(url, { method: "POST", headers, body });
      onProgress?.(1);
      return { status: reply.status, body: await reply.text() };
    },
  };
}

/** What the picker does with the file that the user chose. */
export function keepLocalCopy(
  { data }: Hardware,
  { name, bytes }: OutsideFile,
): LocalFile {
  const path = `/cache/picked/${name}`;
  data.files[path] = bytes;
  return { path, name, sizeBytes: bytes.length };
}
