import { type Frame, getInterval } from "./frame";
import {
  findArmedOccurrence,
  type Occurrence,
  type Schedule,
} from "./schedule";
import {
  lateLimitMs,
  lateRingDelayMs,
  onTimeToleranceMs,
  repeatGuardMs,
} from "./tolerances";
import type { PhoneTrace, Sound, TraceEvent } from "./trace";

export type Press = Extract<TraceEvent, { type: "press" }>;

/** The first ring of an occurrence, with its snoozes and button presses. */
export interface Episode {
  sourceId: string;
  key: string;
  sounds: [Sound, ...Sound[]];
  presses: Press[];
  /** The armed occurrences that were due when the first sound started. */
  causes: Occurrence[];
}

function listCauses(
  frames: Frame[],
  { sourceId, key, from }: Sound,
): Occurrence[] {
  const interval = getInterval(frames, from);
  const now = from + interval.lastFrame.device.clockOffsetMs;
  return interval
    .listSchedules(sourceId)
    .flatMap((schedule) => findArmedOccurrence(schedule, key) ?? [])
    .filter(
      ({ dueAt }) =>
        now >= dueAt - onTimeToleranceMs &&
        now < dueAt + lateLimitMs + lateRingDelayMs,
    );
}

export function listEpisodes(phone: PhoneTrace, frames: Frame[]): Episode[] {
  const episodes: Episode[] = [];
  const findEpisode = ({ sourceId, key }: Sound | Press, at: number) =>
    episodes.findLast(
      (episode) =>
        episode.sourceId === sourceId &&
        episode.key === key &&
        at >= episode.sounds[0].from &&
        at - episode.sounds[0].from < repeatGuardMs,
    );

  for (const sound of phone.sounds) {
    const { sourceId, key } = sound;
    const episode = findEpisode(sound, sound.from);
    if (episode) episode.sounds.push(sound);
    else
      episodes.push({
        sourceId,
        key,
        sounds: [sound],
        presses: [],
        causes: listCauses(frames, sound),
      });
  }
  for (const event of phone.events)
    if (event.type === "press")
      findEpisode(event, event.at)?.presses.push(event);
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
  const schedules = getInterval(frames, sounds[0].from, until).listSchedules(
    sourceId,
  );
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
