import {
  type AlarmResponse,
  changeCountdown,
  choiceId,
  type Collection,
  type Countdown,
  type CountdownFields,
  type GroupState,
  isLive,
  responseOf,
  type Row,
  startCountdown,
  supersedes,
} from "@social-clock/contract";

import type { OutboxEntry, Write } from "../../models/Outbox";
import { neededVersion, targetIn, targetTable, versionIn } from "./writes";

const foreseen = new WeakMap<Write, { base: unknown; row: unknown }>();

/** The same write over the same row gives the same object, so that a list redraws only what changed. */
function foresee<Made>(write: Write, base: unknown, make: () => Made): Made {
  const last = foreseen.get(write);
  if (last && last.base === base) return last.row as Made;
  const row = make();
  foreseen.set(write, { base, row });
  return row;
}

function withRow<C extends Collection>(
  group: GroupState,
  collection: C,
  row: Row<C> | null | undefined,
): GroupState {
  return row
    ? { ...group, [collection]: { ...group[collection], [row.id]: row } }
    : group;
}

export function withResponse(
  group: GroupState,
  response: AlarmResponse,
): GroupState {
  return supersedes(response, group.responses[response.id])
    ? withRow(group, "responses", response)
    : group;
}

/** The countdown that a start would join, because the same saved timer already runs. */
export function countdownToJoin(
  group: GroupState | undefined,
  { presetId, startAtUtc }: Pick<CountdownFields, "presetId" | "startAtUtc">,
): Countdown | undefined {
  if (!group || !presetId) return undefined;
  return Object.values(group.countdowns).find(
    (other) => other.presetId === presetId && isLive(other, startAtUtc),
  );
}

/** The group as it will be once the server has taken a write by `me`. */
export function withEntry(
  group: GroupState,
  { write, queuedAt }: OutboxEntry,
  me: string,
): GroupState {
  const version = versionIn(group, write);
  // On another version, the write is either in the group already or bound to be refused.
  if ((neededVersion(write) ?? version) !== version) return group;

  const target = targetIn(group, write);
  const put = <C extends Collection>(
    collection: C,
    make: () => Row<C> | null | undefined,
  ) => withRow(group, collection, foresee(write, target, make));
  const edited = <Input extends { expectedVersion: number }>({
    expectedVersion,
    ...fields
  }: Input) => ({
    ...fields,
    updatedBy: me,
    updatedAt: queuedAt,
    version: expectedVersion + 1,
  });

  switch (write.route) {
    case "putAlarm":
      return put("alarms", () => ({
        ownerProfileId: me,
        revision: 0,
        ...group.alarms[write.input.id],
        ...edited(write.input),
      }));
    case "putPreset":
      return put("presets", () => ({
        ownerProfileId: me,
        ...group.presets[write.input.id],
        ...edited(write.input),
      }));
    case "deleteAlarm":
    case "deletePreset": {
      const rest = { ...group[targetTable(write)] };
      delete rest[write.input.id];
      return { ...group, [targetTable(write)]: rest };
    }
    case "putChoice": {
      const { alarmId, ringsForMe, skipDates, pausedUntil } = write.input;
      return put("choices", () => ({
        id: choiceId(alarmId, me),
        alarmId,
        profileId: me,
        ringsForMe,
        skipDates,
        pausedUntil,
      }));
    }
    case "postResponse":
      return withResponse(
        group,
        foresee(write, me, () => responseOf(write.input, me)),
      );
    case "startCountdown":
      return countdownToJoin(group, write.input)
        ? group
        : put("countdowns", () =>
            startCountdown(write.input, write.input.groupId, me),
          );
    case "changeCountdown": {
      const { id, action, at } = write.input;
      const held = group.countdowns[id];
      return put("countdowns", () => held && changeCountdown(held, action, at));
    }
  }
}
