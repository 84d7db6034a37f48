import { limits, roundsSeconds } from "@social-clock/contract";
import fc from "fast-check";

import { builtinSounds } from "../../../src/models/Sound";

const generateRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const generateInteger = (min, max) => fc.integer({ min, max });
const generateText = (minLength, maxLength) =>
  fc
    .string({ unit: "grapheme", minLength, maxLength })
    .map((text) => [...text].slice(0, maxLength).join("").trim())
    .filter((text) => text.length >= minLength);
const generateRows = (...parts) =>
  fc.uniqueArray(
    fc.tuple(...parts).map((fields) => Object.assign({}, ...fields)),
    { selector: ({ id }) => id, maxLength: 4 },
  );

const zone = fc.constantFrom(
  "Europe/Berlin",
  "Asia/Kathmandu",
  "Pacific/Chatham",
  "UTC",
);
const futureDate = generateInteger(0, 700).map((dayCount) =>
  new Date(Date.UTC(2027, 1, 1 + dayCount)).toISOString().slice(0, 10),
);
const commonFields = generateRecord({
  id: fc.uuid(),
  label: generateText(0, limits.labelLength),
  soundId: fc.oneof(fc.constantFrom(...builtinSounds), fc.uuid()),
  vibrate: fc.boolean(),
});

const recurrence = fc
  .oneof(
    generateRecord({ repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]) }),
    generateRecord({ date: futureDate }),
    generateRecord({
      rotation: generateRecord({
        startDate: futureDate,
        daysOn: generateInteger(1, limits.rotationDays),
        daysOff: generateInteger(1, limits.rotationDays),
      }),
    }),
  )
  .map((fields) => ({ repeatDays: [], date: null, rotation: null, ...fields }));

const zoneFields = fc
  .option(zone)
  .map((groupZone) => ({ groupZone, zoneMode: groupZone ? "group" : "local" }));

const duration = fc.oneof(
  generateInteger(1, limits.timerSeconds).map((durationSec) => ({
    durationSec,
    rounds: null,
  })),
  generateRecord({
    workSec: generateInteger(1, 1800),
    breakSec: generateInteger(1, 900),
    count: generateInteger(2, limits.rounds),
  }).map((rounds) => ({ durationSec: roundsSeconds(rounds), rounds })),
);

/** Valid profile files, as exported at the instant `now`. */
export const generateProfileFile = (now) =>
  generateRecord({
    formatVersion: fc.constant(1),
    profileId: fc.noBias(fc.uuid()),
    recoverySecret: fc.stringMatching(/^[0-9a-f]{64}$/),
    displayName: generateText(1, limits.displayNameLength),
    settings: generateRecord({
      volume: generateInteger(0, 100),
      defaultSnooze: generateInteger(1, limits.snoozeMinutes),
      defaultVibrate: fc.boolean(),
      use24h: fc.option(fc.boolean()),
      theme: fc.constantFrom("system", "light", "dark"),
      notifyShared: fc.boolean(),
      notifyCountdown: fc.boolean(),
      notifyActivity: fc.boolean(),
      stayConnected: fc.boolean(),
    }),
    worldClocks: generateRows(
      generateRecord({ id: fc.uuid(), zone, cityLabel: generateText(1, 40) }),
    ).map((clocks) => clocks.map((clock, order) => ({ ...clock, order }))),
    alarms: generateRows(
      commonFields,
      recurrence,
      zoneFields,
      generateRecord({
        hour: generateInteger(0, 23),
        minute: generateInteger(0, 59),
        skipDates: fc.array(futureDate, { maxLength: 3 }),
        pausedUntil: fc.option(futureDate),
        setAt: fc.constant(now),
        snoozeMin: generateInteger(1, limits.snoozeMinutes),
        enabled: fc.boolean(),
        responseMode: fc.constant("individual"),
        memberIds: fc.constant(null),
      }),
    ),
    presets: generateRows(commonFields, duration),
  });
