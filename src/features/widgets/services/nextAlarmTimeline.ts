import { agendaOf } from "../../../core/ringing/agenda";
import { endsOf } from "../../../core/ringing/countdownEnds";
import { countdownsOf } from "../../../core/sync/view";
import { localTime } from "../../../core/time/zones";
import type {
  WidgetEntry,
  WidgetTimeline,
} from "../../../models/WidgetSnapshot";
import {
  createMessageCell,
  createTimeline,
  type TimelineContext,
} from "./timeline";

/** Neither OS holds more rings than this without running the app again. */
const maxRingCount = 64;

/** `isComplete` is false if more rings follow the returned ones. */
function listAlarmRings({ state, now }: TimelineContext) {
  // The agenda also lists countdown ends, which must not displace alarms.
  const countdownEndCount = Object.values(countdownsOf(state)).flatMap(
    (countdown) => endsOf(state, countdown),
  ).length;
  const cap = maxRingCount + countdownEndCount;
  // With "system", the agenda omits the automatic snooze of an alarm that is still ringing.
  const { items, runsOutAt } = agendaOf(state, now, { cap, rungBy: "system" });
  return {
    rings: items.filter(
      ({ at, ring }) =>
        ring.kind === "alarm" &&
        ring.state !== "ringing" &&
        at > now &&
        at <= runsOutAt,
    ),
    isComplete: runsOutAt === Infinity && items.length <= cap,
  };
}

/** Each entry has an absolute date, so none becomes stale at midnight. */
export function buildNextAlarmTimeline(
  context: TimelineContext,
  { includeLabels }: { includeLabels: boolean },
): WidgetTimeline {
  const { state, t, format } = context;
  const defaultTitle = t("widgets.nextAlarm.title");
  const { rings, isComplete } = listAlarmRings(context);

  const entries = rings.map(({ at, ring }): WidgetEntry => {
    const time = localTime(at, state.live.zone);
    return {
      expiresAt: at,
      cells: [
        {
          title: includeLabels && ring.label ? ring.label : defaultTitle,
          value: { kind: "text", ...format.timeParts(time) },
          caption:
            ring.state === "snoozed"
              ? t("widgets.nextAlarm.snoozed")
              : format.date(time.date),
        },
      ],
    };
  });
  const finalMessage = t(
    isComplete ? "widgets.nextAlarm.empty" : "widgets.openToUpdate",
  );
  return createTimeline("Alarms", entries, [
    createMessageCell(defaultTitle, finalMessage),
  ]);
}
