import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { Storage } from "../services";

export function createStorage(): Storage {
  const database = createAsyncStorage("social-clock");
  return {
    async readAll() {
      const rows = await database.getMany(await database.getAllKeys());
      return Object.fromEntries(
        Object.entries(rows).filter(
          (row): row is [string, string] => row[1] !== null,
        ),
      );
    },
    write: (rows) => database.setMany(rows),
    remove: (keys) => database.removeMany(keys),
  };
}
