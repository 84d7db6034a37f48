import {
  type Alarm,
  choiceId,
  type GroupState,
  type Member,
  type Report,
  type ReportFields,
} from "@social-clock/contract";

import { ringsIn } from "../../../core/ringing/schedule";
import { dayMs } from "../../../core/time/dates";
import {
  createIndex,
  getOptOutReason,
  type RosterEntry,
  sortByStatus,
} from "./entry";
import { getAlarmResponses, isUndatedRing } from "./responses";

/** State of this device that may be newer than the server's. */
interface LocalDevice {
  profileId: string | undefined;
  report: ReportFields | undefined;
  /** The alarm has a queued edit, which no other device can have received. */
  hasQueuedEdit: boolean;
}

type Readiness = Omit<RosterEntry, "member">;

/** A device with an older report may be off, lost or without the app. */
const reportMaxAgeMs = dayMs;

const indexReportsByProfile = createIndex((report: Report) => report.profileId);

function getDeviceReadiness(
  alarm: Alarm,
  report: ReportFields,
  hasLatestVersion: boolean,
): Readiness {
  if (report.blocker) return { status: "unable", reason: report.blocker };
  if (!hasLatestVersion) return { status: "oldVersion", reason: "notReceived" };
  if (report.held.includes(alarm.id)) return { status: "held", reason: "held" };
  if (report.unarmed.includes(alarm.id))
    return { status: "unable", reason: "unarmed" };
  return { status: "armed" };
}

/** A member is armed if any of their devices is. Otherwise their newest report decides. */
export function getMemberReadiness(
  alarm: Alarm,
  member: Member,
  group: GroupState,
  now: number,
  hasQueuedEdit = false,
): Readiness {
  const reports = indexReportsByProfile(group.reports)[member.id] ?? [];
  const devices = [...reports]
    .sort((a, b) => b.seenAt - a.seenAt)
    .map((report): Readiness => {
      const at = report.seenAt;
      if (now - at >= reportMaxAgeMs) return { status: "notHeard", at };
      const hasLatestVersion =
        !hasQueuedEdit && report.armedThrough >= alarm.revision;
      return { ...getDeviceReadiness(alarm, report, hasLatestVersion), at };
    });
  return (
    devices.find(({ status }) => status === "armed") ??
    devices[0] ?? { status: "notHeard" }
  );
}

/** Each member's status before the alarm's next ring. `now` is on the server's clock. */
export function getReadinessEntries(
  alarm: Alarm,
  members: Member[],
  group: GroupState,
  local: LocalDevice,
  now: number,
): RosterEntry[] {
  // After a zone change, `ringsIn` can date a one-off later than the member's device has rung it.
  const finishedMemberIds = getAlarmResponses(group, alarm)
    .filter((response) => isUndatedRing(alarm, response))
    .map(({ profileId }) => profileId);
  const entries = members.flatMap((member): RosterEntry | [] => {
    const [nextRing] = ringsIn(alarm, member.zone, now, 1);
    if (!nextRing || finishedMemberIds.includes(member.id)) return [];
    const reason = getOptOutReason(
      group.choices[choiceId(alarm.id, member.id)],
      nextRing.date,
    );
    if (reason) return { member, status: "optedOut", reason };
    if (member.id === local.profileId && local.report)
      return {
        member,
        ...getDeviceReadiness(alarm, local.report, true),
        at: now,
      };
    return {
      member,
      ...getMemberReadiness(alarm, member, group, now, local.hasQueuedEdit),
    };
  });
  return sortByStatus(entries);
}
