import type { Alarm } from "@social-clock/contract";

import { type CheckContext, initialFrame } from "../frame";
import type { AppView, ServerWrite } from "../trace";

/** True if the server accepted `write`, and it can take `alarm` away from `profileId`. */
function isRemoval(
  { route, input, output }: ServerWrite,
  alarm: Alarm,
  profileId: AppView["profileId"],
): boolean {
  const target = input as { groupId?: string; id?: string; profileId?: string };
  if (!output || target.groupId !== alarm.groupId) return false;
  return (
    route === "deleteGroup" ||
    route === "leaveGroup" ||
    (route === "removeMember" && target.profileId === profileId) ||
    (route === "deleteAlarm" && target.id === alarm.id)
  );
}

/** The confirmed shared alarms of `stored` that `current` lacks, or holds in an older version. */
function listLostAlarms(stored: AppView, current: AppView): Alarm[] {
  return Object.values(stored.confirmedGroups).flatMap(({ group, alarms }) => {
    const currentAlarms = current.confirmedGroups[group.id]?.alarms;
    return Object.values(alarms).filter(
      ({ id, version }) => (currentAlarms?.[id]?.version ?? 0) < version,
    );
  });
}

/**
 * A shared alarm that a phone has stored stays until a write on the server removes it. The ring
 * checks depend on this, because they expect rings only for the alarms that the app displays.
 */
export function checkSharedAlarms({ frames, trace, fail }: CheckContext): void {
  let storedView = initialFrame.view;
  for (const { at, view, isReconciled } of frames) {
    const lostAlarm =
      view.profileId === storedView.profileId &&
      listLostAlarms(storedView, view).find(
        (alarm) =>
          !trace.serverWrites.some(
            (write) =>
              write.at <= at && isRemoval(write, alarm, view.profileId),
          ),
      );
    if (lostAlarm)
      return fail(
        "lost alarm",
        at,
        `version ${lostAlarm.version} of shared alarm ${lostAlarm.id} is gone, but no write removed it`,
      );
    if (isReconciled) storedView = view;
  }
}
