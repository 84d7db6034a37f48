import type { Member } from "@social-clock/contract";
import type { TFunction } from "i18next";

import { answersTo } from "../../../core/ringing/answers";
import type { Occurrence } from "../../../models/Ledger";
import type { Notice } from "../../../models/Notice";
import type { State } from "../../../models/State";

export interface MemberAnswer {
  profileId: string;
  /** Null if they have left the group. */
  member: Member | null;
  action: "up" | "dismissed";
}

/** Another member's answer that ended `ring` on this phone. */
export interface RemoteAnswer extends MemberAnswer {
  ring: Occurrence;
  groupName: string;
  /** Reports the same answer on the Alarms tab. */
  notice: Notice;
}

/** One answer per member, oldest first. Answers to another wall time on the same date are excluded. */
export function selectAnswers(
  state: State,
  { groupId, sourceId, slot }: Occurrence,
): MemberAnswer[] {
  if (!groupId || !slot) return [];
  const answersByProfile = new Map<string, MemberAnswer>();
  for (const response of answersTo(state, groupId, sourceId, slot.date)) {
    const { profileId, action, wallTime } = response;
    if (wallTime !== slot.wallTime) continue;
    answersByProfile.set(profileId, {
      profileId,
      member: state.groups[groupId]?.members[profileId] ?? null,
      action: action === "up" ? "up" : "dismissed",
    });
  }
  return [...answersByProfile.values()];
}

/** Null unless another member's answer ended the occurrence `ringId`. */
export function selectRemoteAnswer(
  { ledger, groups, notices }: State,
  ringId: string,
): RemoteAnswer | null {
  const ring = ledger.occurrences[ringId];
  const group = groups[ring?.groupId ?? ""];
  if (ring?.outcome !== "answeredByOther" || !group) return null;
  const notice = notices
    .filter((candidate) => candidate.type === "answeredByOther")
    .find(({ id }) => id.startsWith(ring.sourceId));
  if (!notice) return null;
  return {
    ring,
    notice,
    groupName: group.group.name,
    profileId: notice.profileId,
    member: group.members[notice.profileId] ?? null,
    action: notice.action,
  };
}

export function formatMemberName(t: TFunction, member: Member | null): string {
  return member?.displayName ?? t("groups.events.formerMember");
}

/** "Anna is up" */
export function formatAnswer(
  t: TFunction,
  { member, action }: MemberAnswer,
): string {
  return t(`ringing.answer.${action}`, { name: formatMemberName(t, member) });
}
