import {
  AlarmFields,
  DisplayName,
  Id,
  KnownZone,
  limits,
  RecoverySecret,
  TimerFields,
} from "@social-clock/contract";
import * as v from "valibot";

import type { Profile } from "../../../models/Profile";
import { Settings } from "../../../models/Settings";
import type { StoredState } from "../../../models/State";
import { WorldClock } from "../../../models/WorldClock";

const formatVersion = 1;

const alarm = { id: Id, ...AlarmFields.entries };
const preset = { id: Id, ...TimerFields.entries };

function listOf<Row extends { id: string }>(
  row: v.GenericSchema<unknown, Row>,
) {
  return v.pipe(
    v.array(row),
    v.check((rows) => new Set(rows.map(({ id }) => id)).size === rows.length),
  );
}

// Rows are strict, or a damaged key would pass for an optional field that was left out.
const ProfileFile = v.object({
  formatVersion: v.literal(formatVersion),
  profileId: Id,
  recoverySecret: RecoverySecret,
  displayName: DisplayName,
  settings: Settings,
  worldClocks: listOf(v.object({ ...WorldClock.entries, zone: KnownZone })),
  alarms: listOf(
    v.strictObject({
      ...alarm,
      groupZone: v.optional(v.nullable(KnownZone), null),
    }),
  ),
  presets: listOf(v.strictObject(preset)),
});
export type ProfileFile = v.InferOutput<typeof ProfileFile>;

const NewerFile = v.object({
  formatVersion: v.pipe(v.number(), v.integer(), v.gtValue(formatVersion)),
  profileId: v.string(),
});

export type FileFault = "invalid" | "encoding" | "newer" | "tooManyAlarms";

/** In ASCII alone, so that no editor or mail program can change its text by changing its encoding. */
export function printProfileFile(
  { id, displayName }: Pick<Profile, "id" | "displayName">,
  recoverySecret: string,
  { settings, worldClocks, alarms, presets }: StoredState,
): string {
  const file: ProfileFile = {
    formatVersion,
    profileId: id,
    recoverySecret,
    displayName,
    settings,
    worldClocks,
    alarms: v.parse(v.array(v.object(alarm)), Object.values(alarms)),
    presets: v.parse(v.array(v.object(preset)), Object.values(presets)),
  };
  return `${JSON.stringify(file, null, 2)}\n`.replace(
    /[^\n -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function parseProfileFile(text: string): ProfileFile | FileFault {
  // What a reader puts in place of bytes that are not UTF-8.
  if (text.includes("\ufffd")) return "encoding";
  // Trimming also drops a byte-order mark.
  const json = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson()), text);
  if (!json.success) return "invalid";
  if (v.is(NewerFile, json.output)) return "newer";
  const file = v.safeParse(ProfileFile, json.output, { abortEarly: true });
  if (!file.success) return "invalid";
  return file.output.alarms.length > limits.personalAlarms
    ? "tooManyAlarms"
    : file.output;
}
