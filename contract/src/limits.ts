/** Lengths count Unicode code points. */
export const limits = {
  displayNameLength: 30,
  groupNameLength: 40,
  labelLength: 60,
  soundNameLength: 40,
  snoozeMinutes: 30,
  snoozes: 10,
  timerSeconds: 86_399,
  rounds: 24,
  rotationDays: 60,
  skipDates: 14,
  soundBytes: 1_048_576,
  soundSeconds: 30,
  /** Encoders pad a clip, so 30 s of mp3 or AAC plays a little longer. */
  soundPaddingSeconds: 0.25,
  soundsPerGroup: 30,
  membersPerGroup: 50,
  alarmsPerGroup: 200,
  presetsPerGroup: 100,
  countdownsPerGroup: 20,
  groupsPerProfile: 50,
  devicesPerProfile: 10,
  personalAlarms: 1000,
  profileFileBytes: 5 * 1024 * 1024,
  requestBytes: 64 * 1024,
  /** How far ahead of the server's clock an answered ring may be due. */
  answerAheadMs: 5 * 60_000,
  historyDays: 90,
  /** A snapshot carries the responses and ended countdowns of this many days. */
  snapshotDays: 3,
  activityPage: 50,
} as const;
