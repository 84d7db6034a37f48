import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const root = fs.mkdtempSync(path.join(tmpdir(), "phone-"));
fs.mkdirSync(`${root}/files`);
fs.mkdirSync(`${root}/cache`);
afterAll(() => fs.rmSync(root, { recursive: true }));

export const nativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: `${root}/files`,
    CachesDirectoryPath: `${root}/cache`,
  }),
  exists: async (file) => fs.existsSync(file),
  mkdir: async (folder) => fs.mkdirSync(folder, { recursive: true }),
  unlink: async (file) => fs.rmSync(file, { recursive: true }),
  stat: async (file) => ({ size: fs.statSync(file).size }),
  readDir: async (folder) => fs.readdirSync(folder).map((name) => ({ name })),
  readFile: async (file) => fs.readFileSync(file, "base64"),
  writeFile: async (file, base64) => fs.writeFileSync(file, base64, "base64"),
  async moveFile(from, to) {
    if (fs.existsSync(to)) throw new Error("An item with that name exists");
    fs.renameSync(from, to);
  },
  downloadFile: jest.fn(),
};
