import {
  type Frame,
  getInterval,
  getSchedules,
  hasUnobservedClockChange,
  type Interval,
} from "./frame";
import {
  findArmedOccurrence,
  type Occurrence,
  type Schedule,
} from "./schedule";
import {
  fallbackDelayMs,
  lateLimitMs,
  lateRingDelayMs,
  onTimeToleranceMs,
  repeatGuardMs,
} from "./tolerances";
import type { PhoneTrace, Sound, TraceEvent } from "./trace";

type Press = Extract<TraceEvent, { type: "press" }>;

/** The first ring of an occurrence, with its snoozes and button presses. */
export interface Episode {
  sourceId: string;
  key: string;
  sounds: [Sound, ...Sound[]];
  presses: Press[];
  /** The armed occurrences that were due when a sound started. Empty if none was due for the first sound. */
  causes: Occurrence[];
}

/** When the entry behind `sound` fired. Android's backstop sounds an entry that fired earlier and was never claimed. */
export function getTriggerInterval(
  frames: Frame[],
  { by, from }: Sound,
): Interval {
  return getInterval(
    frames,
    by === "backstop" ? from - fallbackDelayMs.android : from,
    from,
  );
}

/** The earliest time from which the timeout of `sound` may count. Process death can delay the sound of a ring that has begun. */
export function getEarliestStartAt(frames: Frame[], { from }: Sound): number {
  const earliestAt = from - fallbackDelayMs.android;
  const { faults } = getInterval(frames, earliestAt, from);
  return faults.includes("processDeath") ? earliestAt : from;
}

function listCauses(frames: Frame[], sound: Sound): Occurrence[] {
  const interval = getTriggerInterval(frames, sound);
  const wallTimes = interval.frames.map(
    ({ device }) => sound.from + device.clockOffsetMs,
  );
  return interval
    .listSchedules(sound.sourceId)
    .flatMap((schedule) => findArmedOccurrence(schedule, sound.key) ?? [])
    .filter(({ dueAt }) =>
      wallTimes.some(
        (now) =>
          now >= dueAt - onTimeToleranceMs &&
          now < dueAt + lateLimitMs + lateRingDelayMs,
      ),
    );
}

/** True if `sound` can have come from an OS entry that an interrupted change failed to remove. */
export function mayBeObsoleteEntry(
  frames: Frame[],
  { sourceId, key, by, from }: Sound,
): boolean {
  const { schedules } = getInterval(frames, from - 1).lastFrame;
  return (
    by !== "app" &&
    getSchedules(schedules, sourceId).some(
      (schedule) => !findArmedOccurrence(schedule, key),
    )
  );
}

/** False if `sound`, which has the same key as `episode`, is a new first ring. */
function continuesEpisode(
  frames: Frame[],
  episode: Episode,
  sound: Sound,
  causes: Occurrence[],
): boolean {
  const [first] = episode.sounds;
  const isDue = causes.length > 0;
  // A resumed countdown has the same key as the entry that its interrupted pause left behind.
  const isPostponed = causes.some(
    ({ slot, dueAt }) =>
      !slot &&
      episode.causes.every((cause) => dueAt > cause.dueAt + onTimeToleranceMs),
  );
  if (isPostponed && mayBeObsoleteEntry(frames, first)) return false;
  // The app cannot know when iOS delivered a past entry.
  if (isDue && episode.causes.length === 0 && isStaleDelivery(frames, first))
    return false;
  // Until the app runs again, a clock change moves both a snooze and a repeat that was armed 12 hours ahead.
  const isAfterClockChange = hasUnobservedClockChange(
    getInterval(frames, first.from, sound.from),
  );
  if (sound.from - first.from >= repeatGuardMs)
    return !isDue && isAfterClockChange;
  return !(isDue && isAfterClockChange && sound.by !== "app");
}

export function listEpisodes(phone: PhoneTrace, frames: Frame[]): Episode[] {
  const episodes: Episode[] = [];
  const findLastEpisode = ({ sourceId, key }: Sound | Press, at: number) =>
    episodes.findLast(
      (episode) =>
        episode.sourceId === sourceId &&
        episode.key === key &&
        episode.sounds[0].from <= at,
    );

  for (const sound of phone.sounds) {
    const { sourceId, key } = sound;
    const episode = findLastEpisode(sound, sound.from);
    const causes = listCauses(frames, sound);
    if (episode && continuesEpisode(frames, episode, sound, causes)) {
      episode.sounds.push(sound);
      if (episode.causes.length > 0) episode.causes.push(...causes);
    } else {
      episodes.push({ sourceId, key, sounds: [sound], presses: [], causes });
    }
  }
  for (const event of phone.events)
    if (event.type === "press")
      findLastEpisode(event, event.at)?.presses.push(event);
  return episodes;
}

/** True if `schedule` requires the ring of `occurrence`, and any snooze of it, to end. */
export function isEndedBy(
  schedule: Schedule,
  { slot, dueAt }: Occurrence,
): boolean {
  const isAnswered = schedule.alarm?.answers.some(
    (answer) => answer.date === slot?.date && answer.dueAt >= dueAt,
  );
  return !schedule.isEnabled || Boolean(isAnswered);
}

/** True if an edit or an answer up to `until` permits the app to end `episode`. */
export function mayBeEnded(
  frames: Frame[],
  { sourceId, sounds, causes }: Episode,
  until: number,
): boolean {
  const startAt = getEarliestStartAt(frames, sounds[0]);
  const schedules = getInterval(frames, startAt, until).listSchedules(sourceId);
  const isAnsweredAtNewTime = ({ alarm }: Schedule, { slot }: Occurrence) =>
    alarm?.answers.some(
      ({ date, wallTime }) => date === slot?.date && wallTime !== slot.wallTime,
    );
  const isDateSettled = ({ occurrences }: Schedule, { slot }: Occurrence) =>
    slot &&
    occurrences.some(
      (other) => other.slot?.date === slot.date && other.isSuppressed,
    );
  return (
    causes.length === 0 ||
    new Set(schedules.map(({ generation }) => generation)).size > 1 ||
    schedules.some((schedule) =>
      causes.some(
        (cause) =>
          isEndedBy(schedule, cause) ||
          isAnsweredAtNewTime(schedule, cause) ||
          isDateSettled(schedule, cause),
      ),
    )
  );
}

/** iOS delivers every past entry when the phone starts or its clock is set, without running the app. */
export function isStaleDelivery(frames: Frame[], { by, from }: Sound): boolean {
  if (by !== "system" && by !== "notification") return false;
  const {
    frames: [before],
    lastFrame,
  } = getInterval(frames, from);
  return (
    !before?.device.isPowered ||
    before.device.clockOffsetMs !== lastFrame.device.clockOffsetMs
  );
}
