import {
  type CheckContext,
  type Frame,
  getInterval,
  getSchedules,
  initialFrame,
} from "../frame";
import type { PhoneTrace } from "../trace";

/** True if `frame` permits ringing, and `osTargets` includes the alarm's next ring if it has one. */
function isArmed(
  phone: PhoneTrace,
  frame: Frame,
  alarmId: string,
  osTargets: string[],
  at: number,
): boolean {
  const hasSounded = (key: string) =>
    phone.sounds.some(
      (sound) =>
        sound.sourceId === alarmId && sound.key === key && sound.from <= at,
    );
  const hasNextRing = getSchedules(frame.schedules, alarmId).some(
    ({ occurrences, alarm }) => {
      const next = occurrences.find(
        ({ key, dueAt, isSuppressed }) =>
          dueAt > at + frame.device.clockOffsetMs &&
          !isSuppressed &&
          !hasSounded(key),
      );
      return (
        alarm?.heldSetAt === null &&
        (!next || osTargets.includes(`${alarmId}:${next.key}`))
      );
    },
  );
  return frame.device.isPermitted && hasNextRing;
}

/** Each alarm that a phone reports as armed is armed when the report is sent. */
export function checkArmedReports({
  phone,
  frames,
  count,
  fail,
}: CheckContext): void {
  let { device } = initialFrame;
  for (const event of phone.events) {
    if (event.type === "device") device = event.device;
    if (event.type !== "armedReport") continue;
    // A permission can be revoked after the report, within the same instant.
    const frame = { ...getInterval(frames, event.at).lastFrame, device };
    for (const alarmId of event.alarmIds) {
      count("checked: armed report is true");
      if (!isArmed(phone, frame, alarmId, event.osTargets, event.at))
        fail(
          "false armed status",
          event.at,
          `alarm ${alarmId} was reported as armed`,
        );
    }
  }
}

/** Once faults have ended, each member whom a roster shows as armed has an armed phone. */
export function checkRosters(
  { phone: viewer, trace, count, fail }: CheckContext,
  contexts: CheckContext[],
): void {
  for (const { alarmId, profileId } of viewer.finalState.armedRosterEntries) {
    count("checked: roster entry is true");
    const hasArmedPhone = contexts.some(
      ({ phone, frames }) =>
        phone.finalState.view.profileId === profileId &&
        isArmed(
          phone,
          getInterval(frames, trace.until).lastFrame,
          alarmId,
          phone.finalState.osTargets,
          trace.until,
        ),
    );
    if (!hasArmedPhone)
      fail(
        "false armed status",
        trace.until,
        `the roster of alarm ${alarmId} shows profile ${profileId} as armed`,
      );
  }
}
