import ShareSheet from "react-native-share";

import type { Share } from "../files";
import { inForeground } from "./appState";
import { toFileUri } from "./fileUri";

export function createShare(): Share {
  return {
    async text(message) {
      await ShareSheet.open({ message, failOnCancel: false });
    },
    async file(path, type) {
      await ShareSheet.open({
        url: toFileUri(path),
        type,
        failOnCancel: false,
      });
      // Android can answer as soon as an app is chosen, before that app has read the file.
      await inForeground();
    },
  };
}
