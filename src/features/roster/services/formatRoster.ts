import type { TFunction } from "i18next";

import { offsetAt } from "../../../core/time/zones";
import {
  describeInstant,
  describeNames,
  type FormatContext,
} from "../../alarms/services/alarmText";
import { isConfirmed, type MemberStatus, type RosterEntry } from "./entry";
import type { RosterView } from "./roster";

/** "4 of 5 armed" */
export function formatRosterSummary(
  t: TFunction,
  entries: RosterEntry[],
  view: RosterView,
): string {
  return t(`roster.summary.${view}`, {
    confirmed: entries.filter(isConfirmed).length,
    total: entries.length,
  });
}

/** "Snoozed: Mia, Noah" */
export function formatStatusNames(
  t: TFunction,
  status: MemberStatus,
  entries: RosterEntry[],
): string {
  const members = entries.map(({ member }) => member);
  return t("roster.statusNames", {
    status: t(`roster.status.${status}`),
    names: describeNames(t, members),
  });
}

function formatEntryTime(
  formatContext: FormatContext,
  { member, status, at }: RosterEntry,
  view: RosterView,
): string {
  if (at === undefined) return "";
  const { t, zone } = formatContext;
  const time = describeInstant(formatContext, at);
  if (view === "last")
    return offsetAt(at, member.zone) === offsetAt(at, zone)
      ? time
      : t("alarms.deviceTime", { when: time });
  return t(status === "notHeard" ? "roster.lastHeard" : "roster.asOf", {
    time,
  });
}

/** The reason and the time of an entry, each on its own line. */
export function formatEntryDetails(
  formatContext: FormatContext,
  entry: RosterEntry,
  view: RosterView,
): string {
  const reason =
    entry.reason && formatContext.t(`roster.reason.${entry.reason}`);
  return [reason, formatEntryTime(formatContext, entry, view)]
    .filter(Boolean)
    .join("\n");
}
