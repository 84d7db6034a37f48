import { stat } from "@dr.pogodin/react-native-fs";
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from "@react-native-documents/picker";
import { Platform } from "react-native";

import type { Picker } from "../files";
import { fromFileUri } from "./fileUri";

const offered = {
  any: [types.allFiles],
  // Some Android providers do not file .ogg under audio.
  audio:
    Platform.OS === "android"
      ? [types.audio, "application/ogg"]
      : [types.audio],
};

async function choose(kind: keyof typeof offered) {
  try {
    const [chosen] = await pick({ type: offered[kind] });
    return chosen;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
}

export function createPicker(): Picker {
  return {
    async pick(kind) {
      const chosen = await choose(kind);
      if (!chosen) return null;
      const name = chosen.name ?? "";
      // The name comes from another app, so only its extension goes into a path.
      const fileName = `picked${/\.\w{1,8}$/.exec(name)?.[0] ?? ""}`;
      const [copy] = await keepLocalCopy({
        files: [{ uri: chosen.uri, fileName }],
        destination: "cachesDirectory",
      });
      if (copy.status !== "success") throw new Error(copy.copyError);
      const path = fromFileUri(copy.localUri);
      const { size } = await stat(path);
      return { path, name: name || fileName, sizeBytes: size };
    },
  };
}
