import { describeFailure } from "../../../src/core/failure";
import { exportProfile } from "../../../src/features/profile/services/exportProfile";
import {
  importProfile,
  pickProfileFile,
} from "../../../src/features/profile/services/importProfile";

/** Returns the text of the file that the share sheet received. */
export async function exportText(phone): Promise<string> {
  await exportProfile(phone.core);
  return Buffer.from(phone.holder.sharedFiles.at(-1).bytes).toString();
}

/** Returns "imported", or the error message and detail that the user sees. */
export async function importFile(phone, content, name = "profile.json") {
  phone.holder.fileToPick = { name, bytes: Buffer.from(content) };
  const result = await pickProfileFile(phone.core)
    .then((file) => importProfile(phone.core, file))
    .then(
      () => "imported",
      (error) =>
        `${describeFailure(phone.core.i18n.t, error)}\n${error.detail ?? ""}`,
    );
  await phone.time.settle();
  return result;
}

/** Serializes everything that outlives the app's process. */
export function snapshotDevice({ data }): string {
  const { storage, keystore, files, entries } = data;
  return JSON.stringify({ storage, keystore, files, entries });
}
