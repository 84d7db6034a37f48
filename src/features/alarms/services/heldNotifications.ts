import type { Core } from "../../../core/core";
import { maintainNotifications } from "../../../core/maintainNotifications";
import type { LocalNotification } from "../../../core/platform/notifications";
import { type HeldAlarm, heldAlarms } from "../../../core/ringing/selectors";
import { titleOf } from "../../../core/ringing/texts";
import { alarmsOf } from "../../../core/sync/view";
import { selectFormat } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import { tabLink } from "../../../models/routes";
import type { State } from "../../../models/State";

const idPrefix = "held/";

/** Includes `setAt`, so that a button cannot answer for a time that its notification does not show. */
function getNotificationId({ alarm }: HeldAlarm): string {
  return `${idPrefix}${alarm.id}/${alarm.setAt}`;
}

function buildNotification(
  { i18n: { t } }: Core,
  state: State,
  heldAlarm: HeldAlarm,
): LocalNotification {
  const { alarm, offered } = heldAlarm;
  const id = getNotificationId(heldAlarm);
  const ringTime = localTime(offered.dueAt, state.live.zone);
  const groupName = state.groups[alarm.groupId ?? ""]?.group.name;
  return {
    id,
    target: id,
    // This category is silent, because the notification can be posted during the quiet hours.
    category: "upcoming",
    title: t("alarms.held.notification", {
      label: titleOf({ kind: "alarm", label: alarm.label }, t),
      time: selectFormat(state, t).time(ringTime),
    }),
    body: `${groupName} · ${t("alarms.status.held")}`,
    link: tabLink("Alarms"),
    buttons: [
      { id: "accept", title: t("alarms.held.yes") },
      { id: "decline", title: t("alarms.held.no") },
    ],
  };
}

/** Shows an accept-or-decline notification for each alarm that quiet hours hold, and handles its actions. */
export function maintainHeldNotifications(core: Core): void {
  const { store, time, ringing } = core;
  maintainNotifications(core, {
    idPrefix,
    selectInputs: (state) => [
      alarmsOf(state),
      state.ledger.alarms,
      state.quietHours,
    ],
    buildNotifications: (state) =>
      state.settings.notifyShared
        ? heldAlarms(state, time.wall()).map((heldAlarm) =>
            buildNotification(core, state, heldAlarm),
          )
        : [],
  });

  core.on(async (event) => {
    if (event.type !== "action") return;
    const alarm = heldAlarms(store.get(), time.wall()).find(
      (heldAlarm) => getNotificationId(heldAlarm) === event.target,
    )?.alarm;
    if (!alarm) return;
    if (event.action === "accept") await ringing.acceptHeld(alarm.id);
    if (event.action === "decline") await ringing.declineHeld(alarm.id);
  });
}
