import type { Alarm, AlarmResponse } from "@social-clock/contract";
import isEqual from "fast-deep-equal";

import { getInstant } from "./calendar";
import type { Observation, Occurrence, Slot } from "./schedule";
import { isScheduledOn, type Timing } from "./timing";
import type { AppView } from "./trace";

/** True if `response` ends the ring of the same occurrence on the phones of `profileId`. */
export function isAnswerFor(
  response: AlarmResponse,
  profileId: string | undefined,
  isTogether: boolean,
): boolean {
  return (
    (response.action === "dismissed" || response.action === "up") &&
    (response.profileId === profileId || (isTogether && !response.onlyMe))
  );
}

export function listAnswers(view: AppView, alarm: Alarm): AlarmResponse[] {
  const responses = view.groups[alarm.groupId ?? ""]?.responses ?? {};
  return Object.values(responses).filter(
    (response) =>
      response.alarmId === alarm.id &&
      isAnswerFor(response, view.profileId, alarm.responseMode === "together"),
  );
}

function findChoice({ groups, profileId }: AppView, alarm: Alarm) {
  return Object.values(groups[alarm.groupId ?? ""]?.choices ?? {}).find(
    (choice) => choice.alarmId === alarm.id && choice.profileId === profileId,
  );
}

/** True if `alarm` is on and includes the user, regardless of the user's own choice. */
export function isAssignedToUser(view: AppView, alarm: Alarm): boolean {
  const isChosenMember =
    !alarm.groupId ||
    !alarm.memberIds ||
    alarm.memberIds.includes(view.profileId ?? "");
  return alarm.enabled && isChosenMember;
}

export function isEnabledForUser(view: AppView, alarm: Alarm): boolean {
  return (
    isAssignedToUser(view, alarm) &&
    findChoice(view, alarm)?.ringsForMe !== false
  );
}

/** An answer to `timing` on the same date also settles a `slot` that keeps an older time. */
export function createOccurrence(
  slot: Slot,
  timing: Timing,
  deviceZone: string,
  answers: AlarmResponse[],
): Occurrence {
  const { date, wallTime, pinnedZone } = slot;
  const dueAt = getInstant(date, wallTime, pinnedZone ?? deviceZone);
  const isSuppressed = answers.some(
    (answer) =>
      answer.date === date &&
      (answer.dueAt >= dueAt ||
        (answer.wallTime === timing.wallTime &&
          answer.dueAt >=
            getInstant(
              date,
              timing.wallTime,
              timing.pinnedZone ?? deviceZone,
            ))),
  );
  return {
    key: `${date}T${wallTime}${pinnedZone ?? ""}`,
    dueAt,
    isSuppressed,
    slot,
  };
}

/** The last result for each alarm row. Most views repeat the inputs of the previous one. */
const occurrenceCache = new WeakMap<
  Alarm,
  { inputs: unknown[]; occurrences: Occurrence[] }
>();

/** The occurrences of `timing`, without the dates that the group or the user has skipped or paused. */
export function listOccurrences(
  { view, dates }: Observation,
  alarm: Alarm,
  timing: Timing,
  answers: AlarmResponse[],
): Occurrence[] {
  const choice = findChoice(view, alarm);
  const inputs = [dates, view.zone, choice, timing, answers];
  const cached = occurrenceCache.get(alarm);
  if (cached && isEqual(cached.inputs, inputs)) return cached.occurrences;

  const exceptions = choice ? [alarm, choice] : [alarm];
  const isExcluded = (date: string) =>
    exceptions.some(
      ({ skipDates, pausedUntil }) =>
        skipDates.includes(date) || date < (pausedUntil ?? ""),
    );
  const { wallTime, pinnedZone } = timing;
  const occurrences = dates
    .filter((date) => isScheduledOn(timing, date) && !isExcluded(date))
    .map((date) =>
      createOccurrence(
        { date, wallTime, pinnedZone },
        timing,
        view.zone,
        answers,
      ),
    );
  occurrenceCache.set(alarm, { inputs, occurrences });
  return occurrences;
}
