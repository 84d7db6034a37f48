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

interface Told {
  /** Undefined while there has been no reply, since the server may hold either report. */
  fields?: ReportFields;
  /** The synced row at the time. Once a sync replaces it, the row knows better. */
  over: Report | undefined;
}

interface ReportParts {
  identity: Identity;
  session: Session;
  onAcknowledged(): void;
}

/** Tells each group what this device has armed, when the server holds something else. */
export function createReports(
  context: Context,
  { identity, session, onAcknowledged }: ReportParts,
): Lane {
  const { store } = context;
  const told = new Map<string, Told>();

  store.subscribe(({ groups, epoch }, previous) => {
    if (groups === previous.groups && epoch === previous.epoch) return;
    for (const groupId of told.keys())
      if (!groups[groupId] || epoch !== previous.epoch) told.delete(groupId);
  });

  async function report(groupId: string, id: string) {
    const { groups, live } = store.get();
    const fields = live.reports[groupId];
    if (!fields || !groups[groupId]) return;
    const over = groups[groupId].reports[id];
    const last = told.get(groupId);
    const held = last && last.over === over ? last.fields : over;
    if (equal(held, { ...held, ...fields })) return;

    const telling: Told = { over };
    told.set(groupId, telling);
    try {
      await withZoneOrUtc(fields.zone, (zone) =>
        session.request("putReport", { groupId, ...fields, zone }),
      );
      onAcknowledged();
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
    }
    telling.fields = fields;
  }

  return createLane(context, "sync.reports", async () => {
    const { profileId, deviceId } = await identity.credentials();
    for (const groupId of Object.keys(store.get().live.reports))
      await report(groupId, reportId(profileId, deviceId));
  });
}
