import {
  type Alarm,
  type AlarmResponse,
  isAnswer,
  occurrenceKey,
  wallTimeOf,
} from "@social-clock/contract";

import type { Slot } from "../../models/Ledger";
import type { State } from "../../models/State";
import { groupsOf } from "../sync/view";
import { instantOf } from "../time/zones";
import type { Schedule } from "./schedule";

const none: AlarmResponse[] = [];
const indexes = new WeakMap<object, Map<string, AlarmResponse[]>>();

function indexAnswers(responses: Record<string, AlarmResponse>) {
  const index = new Map<string, AlarmResponse[]>();
  const answers = Object.values(responses).filter(isAnswer);
  for (const answer of answers.sort((a, b) => a.at - b.at)) {
    const others = index.get(answer.occurrenceKey);
    if (others) others.push(answer);
    else index.set(answer.occurrenceKey, [answer]);
  }
  indexes.set(responses, index);
  return index;
}

/** Every Dismiss and "I'm up" for an alarm's date, oldest first. */
export function answersTo(
  state: State,
  groupId: string | null,
  alarmId: string,
  date: string,
): AlarmResponse[] {
  const responses = groupId && groupsOf(state)[groupId]?.responses;
  if (!responses) return none;
  const index = indexes.get(responses) ?? indexAnswers(responses);
  return index.get(occurrenceKey(alarmId, date)) ?? none;
}

/** The answer that ends a ring here: my own from any device, or anyone's on a "together" alarm. */
export function settlingAnswer(
  state: State,
  alarm: Alarm,
  schedule: Schedule,
  { date, dueAt }: Pick<Slot, "date" | "dueAt">,
): AlarmResponse | undefined {
  return answersTo(state, alarm.groupId, alarm.id, date).find((answer) => {
    const speaksForMe =
      answer.profileId === state.profile?.id ||
      (alarm.responseMode === "together" && !answer.onlyMe);
    // A ring at an old time is also settled by an answer to the time that replaced it.
    const mine =
      answer.wallTime === wallTimeOf(schedule)
        ? Math.min(dueAt, instantOf(date, schedule, schedule.zone))
        : dueAt;
    return speaksForMe && mine <= answer.dueAt;
  });
}
