import { limits } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import type { LocalFile } from "../../../core/platform/files";
import { isRefusedAs } from "../../../core/sync/failures";
import { getImportedTiming } from "./importedAlarm";
import {
  type ParseError,
  parseProfileFile,
  type ProfileFile,
} from "./profileFile";

/** A refused file. `detail` gives the user the cause and the remedy. */
export class ProfileFileError extends ExplainedFailure {
  readonly detail: string;

  constructor(message: string, detail: string) {
    super(message);
    this.detail = detail;
  }
}

/** Removes `file`, the picker's copy, because it contains the recovery secret. */
async function readProfileFile(
  { services, work }: Core,
  file: LocalFile,
): Promise<ProfileFile | ParseError> {
  try {
    if (file.sizeBytes > limits.profileFileBytes)
      return { errorCode: "tooLarge" };
    return parseProfileFile(await services.files.readText(file.path));
  } finally {
    await work.track(services.files.remove(file.path), "profile.import");
  }
}

/** Validates the file that the user picks, without changing state. Returns null if they cancel. */
export async function pickProfileFile(core: Core): Promise<ProfileFile | null> {
  const { t } = core.i18n;
  const result = await core.services.picker
    .pick("any")
    .then((file) => file && readProfileFile(core, file))
    .catch(() => {
      throw new ExplainedFailure(t("common.failure.file"));
    });
  if (!result || !("errorCode" in result)) return result;
  const { errorCode, field } = result;
  throw new ProfileFileError(
    t(
      errorCode === "newer"
        ? "profile.import.update"
        : "profile.import.invalid",
    ),
    t(`profile.import.errors.${errorCode}`, { ...limits, field }),
  );
}

/** Replaces this phone's profile and personal data with those of `file`, atomically. */
export async function importProfile(
  { store, sync, time, i18n }: Core,
  file: ProfileFile,
): Promise<void> {
  const now = time.wall();
  const { alarms: existingAlarms, live } = store.get();
  const metadata = {
    groupId: null,
    ownerProfileId: file.profileId,
    updatedBy: file.profileId,
    updatedAt: now,
    version: 1,
  };
  const presets = file.presets.map((preset) => ({ ...preset, ...metadata }));
  const alarms = file.alarms.map((alarm) => ({
    ...alarm,
    ...metadata,
    ...getImportedTiming(alarm, existingAlarms[alarm.id], live.zone, now),
    revision: 0,
  }));
  try {
    await sync.adoptProfile(file, (draft) => {
      const groups = Object.values(draft.groups);
      draft.settings = file.settings;
      draft.worldClocks = [...file.worldClocks]
        .sort((a, b) => a.order - b.order)
        .map((clock, order) => ({ ...clock, order }));
      draft.presets = Object.fromEntries(
        presets.map((preset) => [preset.id, preset]),
      );
      draft.alarms = Object.fromEntries(
        alarms
          // An alarm may have been moved into a group since the export.
          .filter(({ id }) => !groups.some((group) => id in group.alarms))
          .map((alarm) => [alarm.id, alarm]),
      );
    });
  } catch (error) {
    if (!isRefusedAs(error, "wrong_secret")) throw error;
    throw new ProfileFileError(
      i18n.t("profile.import.invalid"),
      i18n.t("common.refusal.wrong_secret"),
    );
  }
}
