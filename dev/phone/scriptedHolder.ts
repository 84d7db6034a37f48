import type { Permissions } from "../../src/models/Permissions";
import type { Holder } from "./appServices";
import type { OutsideFile } from "./fileSystem";

/** A holder for phones that no one looks at: a script says what to pick, and reads what was handed over. */
export function createScriptedHolder() {
  const script = {
    /** What the next picker gives; null cancels it. */
    fileToPick: null as OutsideFile | null,
    sharedTexts: [] as string[],
    sharedFiles: [] as OutsideFile[],
    permissionRequests: 0,
    openedSettings: [] as (keyof Permissions)[],
  };
  const holder: Holder = {
    pickFile: async () => script.fileToPick,
    async share(item) {
      if ("text" in item) script.sharedTexts.push(item.text);
      else script.sharedFiles.push(item);
    },
    async askForPermissions() {
      script.permissionRequests += 1;
    },
    async openSettings(permission) {
      script.openedSettings.push(permission);
    },
    // They draw nothing: a screen test finds one by its type and calls its props.
    TimePicker: () => null,
    DatePicker: () => null,
  };
  return Object.assign(script, holder);
}
