// The product's rules, restated so that a wrong constant in the core is a violation.

export const minuteMs = 60_000;
export const dayMs = 24 * 60 * minuteMs;

/** An armed ring that is this late is missed. */
export const lateLimitMs = 30 * minuteMs;
/** An unanswered ring snoozes itself or stops after this long. */
export const ringTimeoutMs = 3 * minuteMs;
/** A date and wall time that has sounded may ring again after this much true time. */
export const repeatGuardMs = 12 * 60 * minuteMs;
export const maxSnoozeCount = 10;
export const maxSnoozeMs = 30 * minuteMs;
/** The OS holds this many occurrences of each alarm. */
export const scheduledOccurrenceCount = 7;
/** A "together" answer stops the other online phones within this time. */
export const remoteStopLimitMs = 10_000;

export const onTimeToleranceMs = 1000;
/** On an iPhone, a late ring is scheduled with the OS this far ahead. */
export const lateRingDelayMs = 3000;
/** If the app dies as a ring is due: Android's backstop delay, or the gap to an iPhone's next notification. */
export const fallbackDelayMs = { android: 10_000, ios: 30_000 };
