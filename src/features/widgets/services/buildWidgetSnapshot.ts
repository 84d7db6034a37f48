import type { Context } from "../../../core/context";
import { selectFormat, uses24h } from "../../../core/time/format";
import type { WidgetSnapshot } from "../../../models/WidgetSnapshot";
import { buildNextAlarmTimeline } from "./nextAlarmTimeline";
import { buildTimerTimeline } from "./timerTimeline";
import { buildWorldClockTimeline } from "./worldClockTimeline";

export function buildWidgetSnapshot({
  store,
  time,
  services,
  i18n: { t },
}: Context): WidgetSnapshot {
  const state = store.get();
  const use24h = uses24h(state);
  const context = {
    state,
    now: time.wall(),
    t,
    format: selectFormat(state, t),
  };
  const am = t("time.am");

  return {
    clockFormat: {
      use24h,
      am,
      pm: t("time.pm"),
      periodFirst: context.format.time({ hour: 1, minute: 0 }).startsWith(am),
    },
    nextAlarm: buildNextAlarmTimeline(context, {
      // react-native-android-widget serves its bitmaps from a content provider that any app can read.
      includeLabels: services.device.os !== "android",
    }),
    worldClock: buildWorldClockTimeline(context),
    timer: buildTimerTimeline(context),
  };
}
