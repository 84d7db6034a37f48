import {
  type Report,
  type ReportFields,
  reportId,
} from "@social-clock/contract";
import equal from "fast-deep-equal";

import type { Context } from "../context";
import { isFinalRefusal } from "./failures";
import type { Identity } from "./identity";
import { createLane, type Lane } from "./lane";
import type { Session } from "./session";
import { withZoneOrUtc } from "./transport";

interface SentReport {
  /** Undefined while there has been no reply, since the server may hold either report. */
  fields?: ReportFields;
  /** The synced row at the time. Once a sync replaces it, the row knows better. */
  syncedRow: Report | undefined;
}

interface ReportParts {
  identity: Identity;
  session: Session;
  refreshReports(): Promise<void>;
  onAcknowledged(): void;
}

/** Tells each group what this device has armed, when the server holds something else. */
export function createReports(
  context: Context,
  { identity, session, refreshReports, onAcknowledged }: ReportParts,
): Lane {
  const { store } = context;
  const sentReports = new Map<string, SentReport>();

  store.subscribe(({ groups, epoch }, previous) => {
    if (groups === previous.groups && epoch === previous.epoch) return;
    for (const groupId of sentReports.keys())
      if (!groups[groupId] || epoch !== previous.epoch)
        sentReports.delete(groupId);
  });

  /** The report for `groupId`, unless the server already holds it as row `rowId`. */
  function findUnsentReport(
    groupId: string,
    rowId: string,
  ): ReportFields | undefined {
    const { groups, live } = store.get();
    const fields = live.reports[groupId];
    if (!fields || !groups[groupId]) return undefined;
    const syncedRow = groups[groupId].reports[rowId];
    const sent = sentReports.get(groupId);
    const serverFields =
      sent && sent.syncedRow === syncedRow ? sent.fields : syncedRow;
    return equal(serverFields, { ...serverFields, ...fields })
      ? undefined
      : fields;
  }

  async function sendReport(groupId: string, rowId: string) {
    if (!findUnsentReport(groupId, rowId)) return;
    // The process may have been suspended for hours since the report was computed.
    await refreshReports();
    const fields = findUnsentReport(groupId, rowId);
    if (!fields) return;

    const sent: SentReport = {
      syncedRow: store.get().groups[groupId]?.reports[rowId],
    };
    sentReports.set(groupId, sent);
    try {
      await withZoneOrUtc(fields.zone, (zone) =>
        session.request("putReport", { groupId, ...fields, zone }),
      );
      onAcknowledged();
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
    }
    sent.fields = fields;
  }

  return createLane(context, "sync.reports", async () => {
    const { profileId, deviceId } = await identity.credentials();
    for (const groupId of Object.keys(store.get().live.reports))
      await sendReport(groupId, reportId(profileId, deviceId));
  });
}
