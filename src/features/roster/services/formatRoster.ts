import type { TFunction } from "i18next";

import { describeInstant, type Wording } from "../../alarms/services/wording";
import { isConfirmed, type RosterEntry } from "./entry";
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

function formatEntryTime(
  wording: Wording,
  { status, at }: RosterEntry,
  view: RosterView,
): string {
  if (at === undefined) return "";
  const { t } = wording;
  const time = describeInstant(wording, at);
  if (view === "last") return time;
  return t(status === "notHeard" ? "roster.lastHeard" : "roster.asOf", {
    time,
  });
}

/** The reason and the time of an entry, each on its own line. */
export function formatEntryDetails(
  wording: Wording,
  entry: RosterEntry,
  view: RosterView,
): string {
  const reason = entry.reason && wording.t(`roster.reason.${entry.reason}`);
  return [reason, formatEntryTime(wording, entry, view)]
    .filter(Boolean)
    .join("\n");
}
