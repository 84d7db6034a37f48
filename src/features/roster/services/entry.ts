import type { ChoiceFields, Member } from "@social-clock/contract";

import { memoise } from "../../../core/storage/selector";

/** The display order: members who need attention come first. */
const statusOrder = [
  "missed",
  "unable",
  "oldVersion",
  "held",
  "notHeard",
  "snoozed",
  "stopped",
  "notDue",
  "optedOut",
  "armed",
  "up",
] as const;
export type MemberStatus = (typeof statusOrder)[number];

type OptOutReason = "switchedOff" | "skipped" | "paused";

export interface RosterEntry {
  member: Member;
  status: MemberStatus;
  reason?:
    | OptOutReason
    | "permission"
    | "muted"
    | "unarmed"
    | "held"
    | "notReceived"
    | "answeredByOther";
  /** The time of the device's report, of the member's response, or, for "notDue", of their ring. */
  at?: number;
}

export function isConfirmed({ status }: RosterEntry): boolean {
  return status === "armed" || status === "up";
}

/** One group per status that occurs in `entries`, in `statusOrder`. Each keeps the given order. */
export function groupByStatus(entries: RosterEntry[]) {
  return statusOrder
    .map((status) => ({
      status,
      entries: entries.filter((entry) => entry.status === status),
    }))
    .filter((group) => group.entries.length > 0);
}

export function sortByStatus(entries: RosterEntry[]): RosterEntry[] {
  return groupByStatus(entries).flatMap((group) => group.entries);
}

/** Why a member's own `choice` excludes the ring on `date`; undefined if it does not. */
export function getOptOutReason(
  choice: ChoiceFields | undefined,
  date: string,
): OptOutReason | undefined {
  if (!choice) return undefined;
  if (!choice.ringsForMe) return "switchedOff";
  if (choice.pausedUntil && date < choice.pausedUntil) return "paused";
  return choice.skipDates.includes(date) ? "skipped" : undefined;
}

/** Returns a function that groups a table's rows by `getKey`, memoised per table object. */
export function createIndex<Row>(getKey: (row: Row) => string) {
  return memoise((table: Record<string, Row>) => {
    const index: Record<string, Row[]> = {};
    for (const row of Object.values(table))
      (index[getKey(row)] ??= []).push(row);
    return index;
  });
}
