import { type AlarmFields, limits, type Member } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { titleOf } from "../../../core/ringing/texts";
import type { Recipe } from "../../../core/storage/store";
import type { Notice } from "../../../models/Notice";
import type { State } from "../../../models/State";
import { putPersonalAlarm } from "./alarms";
import {
  describeAlarm,
  describeInstant,
  type FormatContext,
} from "./alarmText";
import { convertToDraft, moveDraftToGroup } from "./draft";

interface NoticeContent {
  tone: "info" | "warning" | "error";
  icon: string;
  title: string;
  body: string;
}

/** Newest first. A notice without a `subject` counts as "alarm". */
export function selectNotices(
  { notices }: State,
  subject: "alarm" | "timer",
): Notice[] {
  return notices
    .filter(
      (notice) => ("subject" in notice ? notice.subject : "alarm") === subject,
    )
    .reverse();
}

/** The member that `notice` refers to. Null if it refers to none, or the member has left the group. */
export function selectNoticeMember(
  { groups }: State,
  notice: Notice,
): Member | null {
  return notice.type === "answeredByOther"
    ? (groups[notice.groupId]?.members[notice.profileId] ?? null)
    : null;
}

function getInterpolationValues(
  formatContext: FormatContext,
  alarm: AlarmFields,
) {
  const { time, repeat } = describeAlarm(formatContext, alarm);
  return {
    label: titleOf({ kind: "alarm", label: alarm.label }, formatContext.t),
    time: formatContext.format.time(time),
    repeat,
  };
}

function describeRefusal(
  formatContext: FormatContext,
  {
    standing: alarm,
    subject,
    label,
    code,
  }: Extract<Notice, { type: "refused" }>,
): string {
  const { t } = formatContext;
  const reason = t(`common.refusal.${code}`, { ...limits, formats: "" });
  if (!alarm)
    return t("alarms.notice.refused", {
      label: titleOf({ kind: subject, label }, t),
      reason,
    });
  return t(alarm.enabled ? "alarms.notice.stands" : "alarms.notice.staysOff", {
    ...getInterpolationValues(formatContext, alarm),
    reason,
  });
}

export function describeNotice(
  formatContext: FormatContext,
  notice: Notice,
  member: Member | null,
): NoticeContent {
  const { t } = formatContext;
  switch (notice.type) {
    case "refused":
      return {
        tone: "error",
        icon: "alert-circle-outline",
        title: t("common.notSaved"),
        body: describeRefusal(formatContext, notice),
      };
    case "alarmLost": {
      const schedule = getInterpolationValues(formatContext, notice.alarm);
      return {
        tone: "warning",
        icon: "alarm-off",
        title: t("alarms.notice.lost.title", schedule),
        body: t("alarms.notice.lost.body", {
          ...schedule,
          group: notice.groupName,
        }),
      };
    }
    case "missed":
      return {
        tone: "warning",
        icon: "bell-alert-outline",
        title: t(`rings.missed.${notice.subject}`),
        body: [notice.label, describeInstant(formatContext, notice.dueAt)]
          .filter(Boolean)
          .join(" · "),
      };
    case "answeredByOther":
      return {
        tone: "info",
        icon: "account-check-outline",
        title: t(`alarms.notice.answered.${notice.action}`, {
          name: member?.displayName ?? t("alarms.formerMember"),
        }),
        body: t("alarms.notice.answered.body", {
          label: titleOf({ kind: "alarm", label: notice.label }, t),
          when: describeInstant(formatContext, notice.at),
        }),
      };
    case "dataSetAside":
    case "profileDeleted":
      return {
        tone: "warning",
        icon:
          notice.type === "dataSetAside"
            ? "database-alert-outline"
            : "account-off-outline",
        title: t(`alarms.notice.${notice.type}.title`),
        body: t(`alarms.notice.${notice.type}.body`),
      };
  }
}

function removeNotices(notices: Notice[]): Recipe {
  const ids = new Set(notices.map(({ id }) => id));
  return (state) => {
    state.notices = state.notices.filter(({ id }) => !ids.has(id));
  };
}

export function closeNotices(core: Core, notices: Notice[]): void {
  core.store.apply(removeNotices(notices));
}

/** Saves the lost alarm as a personal one and removes `notice`, in one write. Returns the new alarm's id. */
export async function keepAsPersonalAlarm(
  core: Core,
  notice: Extract<Notice, { type: "alarmLost" }>,
): Promise<string> {
  const id = core.newId();
  const putAlarm = putPersonalAlarm(core, id, {
    ...notice.alarm,
    ...moveDraftToGroup(convertToDraft(notice.alarm), null),
    setAt: core.time.wall(),
  });
  await core.store.save((state) => {
    putAlarm(state);
    removeNotices([notice])(state);
  });
  return id;
}
