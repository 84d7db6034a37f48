import { describeNames } from "../../../../src/features/alarms/services/alarmText";
import { describeException } from "../../../../src/features/alarms/services/exceptions";
import { selectMembers } from "../../../../src/features/alarms/services/members";
import { getMemberTimes } from "../../../../src/features/alarms/services/memberTimes";
import { getFormatContext } from "../../../../src/features/alarms/services/noticeAlerts";
import {
  describeSchedule,
  getAlarmStatus,
  getStatusMessages,
} from "../../../../src/features/alarms/services/status";
import { isConfirmed } from "../../../../src/features/roster/services/entry";
import { formatRosterSummary } from "../../../../src/features/roster/services/formatRoster";
import { selectRoster } from "../../../../src/features/roster/services/roster";
import { runInApp, runWithAlarm } from "./actions";

const joinTexts = (texts) => texts.filter(Boolean).join(" · ");

/** The time, schedule, status messages and exceptions on an alarm's card. */
export function readAlarmCard(phone, alarmId: string) {
  return runWithAlarm(phone, alarmId, (core, alarm) => {
    const formatContext = getFormatContext(core);
    const status = getAlarmStatus(core.store.get(), alarmId, formatContext.now);
    const { day, time, repeat, nextRing, origin } = describeSchedule(
      formatContext,
      status,
    );
    return joinTexts([
      [day, formatContext.format.time(time)].join(" ").trim(),
      repeat,
      nextRing,
      origin,
      ...getStatusMessages(formatContext, status, time).map(({ text }) => text),
      ...status.exceptions.map((exception) =>
        describeException(formatContext, alarm, exception),
      ),
    ]);
  });
}

/** The editor's "When it rings for each member", one line per zone. */
export function readMemberTimes(phone, alarmId: string) {
  return runWithAlarm(phone, alarmId, (core, alarm) => {
    const { t, format, now } = getFormatContext(core);
    const groupMembers = selectMembers(core.store.get(), alarm.groupId);
    return getMemberTimes(alarm, groupMembers, now).map(
      ({ zone, members, next, isAtNight, shiftedRing }) =>
        joinTexts([
          `${describeNames(t, members)}: ${format.time(next)} ${zone}`,
          isAtNight && t("alarms.memberTimes.night"),
          shiftedRing && `${format.time(shiftedRing)} on ${shiftedRing.date}`,
        ]),
    );
  });
}

/** The summary of the roster's default view, then one line per member who is not armed or not up. */
export function readRoster(phone, alarmId: string) {
  return runInApp(phone, ({ store, time, i18n: { t } }) => {
    const roster = selectRoster(store.get(), alarmId, time.server());
    const entries = roster[roster.defaultView];
    return [
      formatRosterSummary(t, entries, roster.defaultView),
      ...entries
        .filter((entry) => !isConfirmed(entry))
        .map(({ member, status, reason }) =>
          joinTexts([
            `${member.displayName}: ${t(`roster.status.${status}`)}`,
            reason && t(`roster.reason.${reason}`),
          ]),
        ),
    ];
  });
}
