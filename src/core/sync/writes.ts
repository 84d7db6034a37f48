import type { GroupState } from "@social-clock/contract";

import type { Write } from "../../models/Outbox";

const tables = {
  putAlarm: "alarms",
  deleteAlarm: "alarms",
  putChoice: "alarms",
  postResponse: "alarms",
  putPreset: "presets",
  deletePreset: "presets",
  startCountdown: "countdowns",
  changeCountdown: "countdowns",
} as const;

/** The table of the alarm, saved timer or countdown that a write is about. */
export function targetTable({ route }: Write) {
  return tables[route];
}

export function targetId({ input }: Write): string {
  return "alarmId" in input ? input.alarmId : input.id;
}

export function targetIn(group: GroupState | undefined, write: Write) {
  return group?.[targetTable(write)][targetId(write)];
}

/** 0 for something that is not there, as in `expectedVersion`. */
export function versionIn(group: GroupState | undefined, write: Write): number {
  return targetIn(group, write)?.version ?? 0;
}

export function isCancel(write: Write): boolean {
  return write.route === "changeCountdown" && write.input.action === "cancel";
}

/** The only version on which the server takes this write, or null if any will do. */
export function neededVersion(write: Write): number | null {
  if (write.route === "startCountdown") return 0;
  return "expectedVersion" in write.input && !isCancel(write)
    ? write.input.expectedVersion
    : null;
}
