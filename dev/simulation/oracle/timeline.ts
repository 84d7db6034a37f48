import isEqual from "fast-deep-equal";

import { updateAlarmSchedule } from "./alarmSchedule";
import { updateCountdownSchedule } from "./countdownSchedule";
import {
  type Frame,
  getSchedules,
  initialFrame,
  type Schedules,
} from "./frame";
import { applyQuietHoursDecision } from "./quietHours";
import { absentSchedule, type Observation, type Schedule } from "./schedule";
import { repeatGuardMs } from "./tolerances";
import type { AppView, PhoneTrace, TraceEvent } from "./trace";

function removeDuplicates(schedules: Schedule[]): Schedule[] {
  return schedules.filter(
    (schedule, index) =>
      schedules.findIndex((other) => isEqual(other, schedule)) === index,
  );
}

function mergeSchedules(states: Schedules[]): Schedules {
  const sourceIds = new Set(states.flatMap((state) => [...state.keys()]));
  return new Map(
    [...sourceIds].map((id) => [
      id,
      removeDuplicates(states.flatMap((state) => getSchedules(state, id))),
    ]),
  );
}

function updateSchedules(
  previous: Schedules,
  observation: Observation,
): Schedules {
  const next: Schedules = new Map();
  const updateSource = (id: string, update: (schedule: Schedule) => Schedule) =>
    next.set(
      id,
      removeDuplicates((previous.get(id) ?? [absentSchedule]).map(update)),
    );

  for (const alarm of Object.values(observation.view.alarms))
    updateSource(alarm.id, (schedule) =>
      updateAlarmSchedule(observation, alarm, schedule),
    );
  for (const countdown of Object.values(observation.view.countdowns))
    updateSource(countdown.id, (schedule) =>
      updateCountdownSchedule(observation, countdown, schedule),
    );
  return next;
}

function createObservation(
  phone: PhoneTrace,
  dates: string[],
  frame: Frame,
  view: AppView,
): Observation {
  const { clockOffsetMs } = frame.device;
  return {
    view,
    dates,
    clockOffsetMs,
    now: frame.at + clockOffsetMs,
    hasSounded: (sourceId, { key, dueAt }) =>
      phone.sounds.some(
        (sound) =>
          sound.sourceId === sourceId &&
          sound.key === key &&
          sound.from < frame.at &&
          dueAt - clockOffsetMs - sound.from < repeatGuardMs,
      ),
  };
}

/** `events` all have the time `at`. */
function buildFrame(
  phone: PhoneTrace,
  dates: string[],
  previous: Frame,
  at: number,
  events: TraceEvent[],
): Frame {
  const frame: Frame = {
    ...previous,
    at,
    faults: [],
    transitions: [previous.schedules],
  };
  const lastViewEvent = events.findLast(({ type }) => type === "view");
  let current = previous.schedules;

  for (const event of events) {
    if (event.type === "fault") frame.faults.push(event.kind);
    if (event.type === "disarm") frame.isDisarmed = true;
    if (event.type === "device") {
      frame.hasUnobservedClockChange ||=
        event.device.clockOffsetMs !== frame.device.clockOffsetMs;
      frame.device = event.device;
    }
    if (event.type === "view") {
      frame.view = event.view;
      const updated = updateSchedules(
        current,
        createObservation(phone, dates, frame, event.view),
      );
      frame.transitions.push(updated);
      // The app may process several changes of one instant together, and so skip a view.
      current =
        event === lastViewEvent ? updated : mergeSchedules([current, updated]);
    }
    if (event.type === "quietHoursDecision") {
      const { alarms, zone } = frame.view;
      const alarm = alarms[event.alarmId];
      if (!alarm) continue;
      const decided = getSchedules(current, alarm.id).map((schedule) =>
        applyQuietHoursDecision(schedule, alarm, zone),
      );
      current = new Map(current).set(alarm.id, decided);
    }
  }

  const hasAppRun = frame.transitions.length > 1;
  frame.isReconciled = hasAppRun && frame.faults.length === 0;
  if (frame.isReconciled)
    return {
      ...frame,
      schedules: current,
      isDisarmed: false,
      hasUnobservedClockChange: false,
    };
  // After a fault, storage and the OS may each hold any state of this instant.
  return hasAppRun
    ? { ...frame, schedules: mergeSchedules(frame.transitions) }
    : frame;
}

/** One frame for each instant at which `phone` has events. */
export function buildTimeline(phone: PhoneTrace, dates: string[]): Frame[] {
  const eventsByTime = new Map<number, TraceEvent[]>();
  for (const event of phone.events)
    eventsByTime.set(event.at, [...(eventsByTime.get(event.at) ?? []), event]);

  const frames = [initialFrame];
  for (const [at, events] of eventsByTime)
    frames.push(
      buildFrame(phone, dates, frames.at(-1) ?? initialFrame, at, events),
    );
  return frames;
}
