/** A bug that is planted in a copy of the source by replacing `original` with `replacement`. */
export interface Mutation {
  description: string;
  filePath: string;
  original: string;
  replacement: string;
  /** The simulation must report one of these rules. */
  expectedRules: string[];
}

export const mutations: Mutation[] = [
  {
    description: "A rotation rings on its first day off",
    filePath: "src/core/time/ringTimes.ts",
    original: "position < rotation.daysOn",
    replacement: "position <= rotation.daysOn",
    expectedRules: ["unexpected ring"],
  },
  {
    description: "A skipped ring sounds",
    filePath: "src/core/time/ringTimes.ts",
    original: " && !skipDates?.includes(date)",
    replacement: "",
    expectedRules: ["unexpected ring"],
  },
  {
    description: "A pause lasts one day too long",
    filePath: "src/core/time/ringTimes.ts",
    original: "dayOf(pausedUntil)",
    replacement: "dayOf(pausedUntil) + 1",
    expectedRules: ["missing ring", "false armed status"],
  },
  {
    description: "An alarm for chosen members rings for all",
    filePath: "src/core/ringing/standing.ts",
    original: "isFor(alarm, profile.id)",
    replacement: "true",
    expectedRules: ["unexpected ring", "ring not stopped"],
  },
  {
    description: "Quiet hours hold no alarm",
    filePath: "src/core/ringing/quietHours.ts",
    original: "first !== undefined && isQuiet(state, groupId, first)",
    replacement: "false",
    expectedRules: ["unexpected ring", "false armed status"],
  },
  {
    description: "Another member's countdown rings in quiet hours",
    filePath: "src/core/ringing/countdownEnds.ts",
    original: "isQuiet(state, groupId, ring.dueAt)",
    replacement: "false",
    expectedRules: ["unexpected ring"],
  },
  {
    description: "Rounds ring only at their last end",
    filePath: "src/core/ringing/countdownEnds.ts",
    original: "[...earlier, last].map",
    replacement: "[last].map",
    expectedRules: ["missing ring"],
  },
  {
    description: "An answered alarm rings again when the clock is set back",
    filePath: "src/core/ringing/standing.ts",
    original: "toWall(state, soundedAt) + repeatGuardMs",
    replacement: "toWall(state, soundedAt) + 60_000",
    expectedRules: ["repeated ring"],
  },
  {
    description: "A ring that is 5 minutes late is missed",
    filePath: "src/core/ringing/advance/rings.ts",
    original: "steady - ring.at >= lateLimitMs",
    replacement: "steady - ring.at >= 300_000",
    expectedRules: ["missing ring"],
  },
  {
    description: "An edit is confirmed although its storage write failed",
    filePath: "src/core/storage/store.ts",
    original: "await write(next)",
    replacement: "await write(next).catch(() => undefined)",
    expectedRules: ["lost edit"],
  },
  {
    description: "A stale edit is dropped without a notice",
    filePath: "src/core/sync/outcomes.ts",
    original: "=> needsRefusalNotice(",
    replacement: '=> code !== "stale_version" && needsRefusalNotice(',
    expectedRules: ["unreported refusal", "lost edit"],
  },
  {
    description: "A 503 removes the phone's shared alarms",
    filePath: "src/core/sync/drain.ts",
    original: "if (!isFinalRefusal(error)) throw error;",
    replacement: `if (isRefusedAs(error, "unavailable")) store.apply((draft) => { draft.groups = {}; });
      if (!isFinalRefusal(error)) throw error;`,
    expectedRules: ["lost alarm"],
  },
  {
    description: "An answer is dropped when its request fails",
    filePath: "src/core/sync/drain.ts",
    original: "!isFinalRefusal(error)",
    replacement: "!isFinalRefusal(error) && !isUnsentAnswer(entry)",
    expectedRules: ["lost answer"],
  },
  {
    description: "An unanswered snooze is missed, with nine snoozes left",
    filePath: "src/core/ringing/occurrence.ts",
    original: "return snoozesLeft(occurrence) > 0",
    replacement: "return snoozesLeft(occurrence) > 9",
    expectedRules: ["missing snooze"],
  },
  {
    description: "The reconciler adds one entry beyond the OS cap",
    filePath: "src/core/ringing/reconciler.ts",
    original: "held.size >= cap",
    replacement: "held.size > cap",
    expectedRules: ["cap exceeded"],
  },
  {
    description: "A phone without permission reports itself as armed",
    filePath: "src/core/ringing/reports.ts",
    original: 'return "permission"',
    replacement: "return null",
    expectedRules: ["false armed status"],
  },
];
