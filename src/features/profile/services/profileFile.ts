import {
  AlarmFields,
  DisplayName,
  Id,
  KnownZone,
  limits,
  RecoverySecret,
  routes,
  TimerFields,
} from "@social-clock/contract";
import { NIL as nilUuid } from "uuid";
import * as v from "valibot";

import type { Profile } from "../../../models/Profile";
import { Settings } from "../../../models/Settings";
import type { StoredState } from "../../../models/State";
import { WorldClock } from "../../../models/WorldClock";

const formatVersion = 1;
const maxCityLabelLength = 100;
const maxFieldPathLength = 60;

const alarmEntries = { id: Id, ...AlarmFields.entries };
const presetEntries = { id: Id, ...TimerFields.entries };

function createRowsSchema<Row extends { id: string }>(
  rowSchema: v.GenericSchema<unknown, Row>,
) {
  return v.pipe(
    v.array(rowSchema),
    v.check((rows) => new Set(rows.map(({ id }) => id)).size === rows.length),
  );
}

/** Applies the cross-field rules of `route` to a personal `row`, such as that `zoneMode: "group"` needs a `groupZone`. */
function isValidInput(route: "putAlarm" | "putPreset", row: object): boolean {
  const input = { ...row, groupId: nilUuid, expectedVersion: 0 };
  return v.is(routes[route].input, input);
}

// Strict objects: a misspelt key would otherwise be read as an omitted optional field.
const AlarmRow = v.pipe(
  v.strictObject(alarmEntries),
  v.check((row) => isValidInput("putAlarm", row)),
);
const PresetRow = v.pipe(
  v.strictObject(presetEntries),
  v.check((row) => isValidInput("putPreset", row)),
);
const WorldClockRow = v.object({
  ...WorldClock.entries,
  zone: KnownZone,
  cityLabel: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(maxCityLabelLength),
  ),
});

const ProfileFile = v.object({
  formatVersion: v.literal(formatVersion),
  profileId: Id,
  recoverySecret: RecoverySecret,
  displayName: DisplayName,
  settings: Settings,
  worldClocks: createRowsSchema(WorldClockRow),
  alarms: createRowsSchema(AlarmRow),
  presets: createRowsSchema(PresetRow),
});
export type ProfileFile = v.InferOutput<typeof ProfileFile>;

/** The fields that identify a profile file of any version. */
const FileHeader = v.object({
  formatVersion: v.number(),
  profileId: v.string(),
});

export interface ParseError {
  errorCode:
    | "encoding"
    | "malformed"
    | "newer"
    | "invalidField"
    | "tooManyAlarms"
    | "tooLarge";
  /** For "invalidField": its path, such as "alarms.0.hour". */
  field?: string;
}

/** Escapes all non-ASCII characters, so that the text is the same in every ASCII-compatible encoding. */
export function serializeProfileFile(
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
    alarms: v.parse(v.array(v.object(alarmEntries)), Object.values(alarms)),
    presets: v.parse(v.array(v.object(presetEntries)), Object.values(presets)),
  };
  return `${JSON.stringify(file, null, 2)}\n`.replace(
    /[^\n -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function parseProfileFile(text: string): ProfileFile | ParseError {
  // The UTF-8 decoder emits U+FFFD for invalid bytes, which would corrupt a label silently.
  if (text.includes("\ufffd")) return { errorCode: "encoding" };
  // Trimming also drops a byte-order mark.
  const json = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson()), text);
  if (!json.success || !v.is(FileHeader, json.output))
    return { errorCode: "malformed" };
  if (json.output.formatVersion > formatVersion) return { errorCode: "newer" };
  const file = v.safeParse(ProfileFile, json.output, { abortEarly: true });
  if (!file.success) {
    const field = v.getDotPath(file.issues[0])?.slice(0, maxFieldPathLength);
    return { errorCode: "invalidField", field };
  }
  return file.output.alarms.length > limits.personalAlarms
    ? { errorCode: "tooManyAlarms" }
    : file.output;
}
