import type { Core } from "../../../core/core";
import type { LocalNotification } from "../../../core/platform/notifications";
import { isQuiet } from "../../../core/ringing/quietHours";
import { selectFormat } from "../../../core/time/format";
import type { Notice } from "../../../models/Notice";
import { tabLink } from "../../../models/routes";
import type { State } from "../../../models/State";
import type { FormatContext } from "./alarmText";
import { describeNotice } from "./notices";

const maxLineCount = 3;

export function getFormatContext({
  store,
  i18n: { t },
  time,
}: Core): FormatContext {
  const state = store.get();
  const { zone, firstWeekday } = state.live;
  const format = selectFormat(state, t);
  return { t, format, zone, firstWeekday, now: time.wall() };
}

/** The notices that `state` adds to `previous`, excluding those that were loaded from storage. */
export function getAddedNotices(state: State, previous: State): Notice[] {
  const isStorageLoad = state.live.storage !== previous.live.storage;
  if (isStorageLoad || state.notices === previous.notices) return [];
  const previousIds = new Set(previous.notices.map(({ id }) => id));
  return state.notices.filter(({ id }) => !previousIds.has(id));
}

/** An alarm deleted from a group that still exists is excluded, because the group's activity notifies of it. */
function needsNotification({ groups }: State, notice: Notice): boolean {
  if (notice.type === "refused") return notice.subject === "alarm";
  return notice.type === "alarmLost" && !groups[notice.alarm.groupId ?? ""];
}

function buildNotificationText(
  formatContext: FormatContext,
  firstNotice: Notice,
  otherNotices: Notice[],
): Pick<LocalNotification, "title" | "body"> {
  const { title, body } = describeNotice(formatContext, firstNotice, null);
  const lines = otherNotices
    .slice(0, maxLineCount)
    .map((notice) => describeNotice(formatContext, notice, null).title);
  const omittedCount = otherNotices.length - lines.length;
  if (omittedCount > 0)
    lines.push(formatContext.t("groups.events.more", { count: omittedCount }));
  return { title, body: [body, ...lines].join("\n") };
}

/** Posts a notification when, with the app in the background, an alarm edit is refused or a group's alarms are lost. */
export function notifyOfAlarmNotices(core: Core): void {
  core.store.subscribe((state, previous) => {
    if (state.live.foreground || !state.settings.notifyShared) return;
    const [firstNotice, ...otherNotices] = getAddedNotices(
      state,
      previous,
    ).filter((notice) => needsNotification(state, notice));
    if (!firstNotice) return;

    const formatContext = getFormatContext(core);
    // `state` no longer has the quiet hours of a lost group.
    const isSilent = Object.keys(previous.quietHours).some((groupId) =>
      isQuiet(previous, groupId, formatContext.now),
    );
    const notification: LocalNotification = {
      ...buildNotificationText(formatContext, firstNotice, otherNotices),
      id: `alarm-notice/${firstNotice.id}`,
      category: isSilent ? "upcoming" : "sharedAlarms",
      link: tabLink("Alarms"),
    };
    core.work.track(
      core.services.notifications.show(notification),
      "alarms.notify",
    );
  });
}
