import * as v from "valibot";

import { AlarmFields } from "./alarm.ts";
import { Counter, Id, Instant, KnownZone } from "./fields.ts";
import { CountdownFields, roundsSeconds, TimerFields } from "./timer.ts";

/** A query string carries numbers as digits. */
const QueryNumber = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.digits())]),
  v.transform(Number),
);
export const QueryCounter = v.pipe(QueryNumber, Counter);
export const Deletion = v.object({
  groupId: Id,
  id: Id,
  expectedVersion: QueryCounter,
  expectedUpdatedAt: v.optional(v.pipe(QueryNumber, Instant)),
  expectedUpdatedBy: v.optional(Id),
});

/** `expectedVersion` is 0 for something new. */
export const versioned = { groupId: Id, id: Id, expectedVersion: Counter };

/** The row to save, and its `Precondition`. */
const editTarget = {
  ...versioned,
  expectedUpdatedAt: v.optional(Instant),
  expectedUpdatedBy: v.optional(Id),
};

export const AlarmEdit = v.pipe(
  v.object({
    ...editTarget,
    ...AlarmFields.entries,
    groupZone: v.optional(v.nullable(KnownZone), null),
  }),
  v.forward(
    v.check(
      (alarm) => alarm.zoneMode === "local" || alarm.groupZone !== null,
      'is needed when zoneMode is "group"',
    ),
    ["groupZone"],
  ),
  v.forward(
    v.check(
      (alarm) =>
        [alarm.repeatDays.length, alarm.date, alarm.rotation].filter(Boolean)
          .length <= 1,
      "only one of repeatDays, date and rotation may be set",
    ),
    ["repeatDays"],
  ),
);

const matchesRoundsDuration = ({ rounds, durationSec }: TimerFields) =>
  !rounds || roundsSeconds(rounds) === durationSec;
const roundsMessage = "must be the length of all the rounds";

export const PresetEdit = v.pipe(
  v.object({ ...editTarget, ...TimerFields.entries }),
  v.forward(
    v.check((timer) => matchesRoundsDuration(timer), roundsMessage),
    ["durationSec"],
  ),
);

export const CountdownStart = v.pipe(
  v.object({ groupId: Id, ...CountdownFields.entries }),
  v.forward(
    v.check((timer) => matchesRoundsDuration(timer), roundsMessage),
    ["durationSec"],
  ),
);
