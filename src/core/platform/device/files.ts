import * as fs from "@dr.pogodin/react-native-fs";

import type { Files } from "../files";
import { upload } from "./upload";

const soundsFolder = `${fs.DocumentDirectoryPath}/sounds`;
const shareFolder = `${fs.CachesDirectoryPath}/share`;

async function remove(path: string) {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function move(fromPath: string, toPath: string) {
  await fs.mkdir(toPath.slice(0, toPath.lastIndexOf("/")));
  // iOS does not move onto an existing file.
  await remove(toPath);
  await fs.moveFile(fromPath, toPath);
}

export function createFiles(): Files {
  let downloads = 0;
  return {
    soundPath: (fileKey) => `${soundsFolder}/${fileKey}`,
    listSounds: async () =>
      (await fs.exists(soundsFolder)) ? fs.readdir(soundsFolder) : [],
    readText: (path) => fs.readFile(path, "utf8"),
    async writeTemporary(name, text) {
      const path = `${shareFolder}/${name}`;
      await fs.mkdir(shareFolder);
      await fs.writeFile(path, text, "utf8");
      return path;
    },
    clearTemporary: () => remove(shareFolder),
    move,
    remove,
    async download({ url, headers, toPath }) {
      // Android writes as it reads, so a broken connection leaves part of a file.
      const toFile = `${fs.CachesDirectoryPath}/download-${downloads++}`;
      try {
        const { statusCode } = await fs.downloadFile({
          fromUrl: url,
          headers,
          toFile,
        }).promise;
        if (statusCode === 200) await move(toFile, toPath);
        return { status: statusCode };
      } finally {
        await remove(toFile);
      }
    },
    upload,
  };
}
