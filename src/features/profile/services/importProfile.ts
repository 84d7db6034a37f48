import { limits } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import { isRefusedAs } from "../../../core/sync/failures";
import { parseProfileFile, type ProfileFile } from "./profileFile";

/** Lets the user pick a file and checks all of it, changing nothing. Null if they cancelled. */
export async function pickProfileFile({
  services: { picker, files },
  work,
  i18n,
}: Core): Promise<ProfileFile | null> {
  const picked = await picker.pick("any").catch(() => {
    throw new ExplainedFailure(i18n.t("common.failure.file"));
  });
  if (!picked) return null;
  const file =
    picked.sizeBytes > limits.profileFileBytes
      ? "tooLarge"
      : await files
          .readText(picked.path)
          .then(parseProfileFile, () => "encoding" as const);
  await work.track(files.remove(picked.path), "profile.import");
  if (typeof file === "string")
    throw new ExplainedFailure(i18n.t(`profile.import.faults.${file}`, limits));
  return file;
}

/** Replaces this phone's profile and personal data: all of it, or on a failure none. */
export async function importProfile(
  { sync, time, i18n }: Core,
  file: ProfileFile,
): Promise<void> {
  const now = time.wall();
  const personal = {
    groupId: null,
    ownerProfileId: file.profileId,
    updatedBy: file.profileId,
    updatedAt: now,
    version: 1,
  };
  try {
    await sync.adoptProfile(file, (draft) => {
      const groups = Object.values(draft.groups);
      draft.settings = file.settings;
      draft.worldClocks = [...file.worldClocks]
        .sort((a, b) => a.order - b.order)
        .map((clock, order) => ({ ...clock, order }));
      draft.presets = Object.fromEntries(
        file.presets.map((preset) => [preset.id, { ...preset, ...personal }]),
      );
      draft.alarms = Object.fromEntries(
        file.alarms
          // One may have moved into a group since the export.
          .filter(({ id }) => !groups.some(({ alarms }) => id in alarms))
          .map((alarm) => [
            alarm.id,
            { ...alarm, ...personal, setAt: now, revision: 0 },
          ]),
      );
    });
  } catch (error) {
    if (!isRefusedAs(error, "wrong_secret")) throw error;
    throw new ExplainedFailure(i18n.t("profile.import.faults.invalid"));
  }
}
