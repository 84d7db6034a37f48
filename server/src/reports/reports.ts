import { isDeepStrictEqual } from "node:util";

import { reportId, reportRenewalMs } from "@social-clock/contract";
import { sql } from "kysely";

import type { Write } from "../groups/groupEdit.ts";
import { createGroupWrite } from "../groups/groupWrite.ts";
import { hasMember, openGroups } from "../groups/openGroup.ts";
import type { Call } from "../http/call.ts";
import type { Handlers } from "../http/handler.ts";
import { transact } from "../http/transact.ts";

/** Each report of one of the caller's devices, with its locked group. */
async function* reportsOf(write: Write, deviceId: string) {
  const { profileId } = write.caller;
  const id = reportId(profileId, deviceId);
  const edits = await openGroups(
    write,
    sql`${hasMember(profileId)} and (
      select data is not null from records r
      where r.group_id = g.id and r.collection = 'reports' and r.id = ${id})`,
  );
  for (const edit of edits) {
    const report = await edit.find("reports", id);
    if (report) yield { edit, report };
  }
}

export async function removeReports(
  write: Write,
  deviceId: string,
): Promise<void> {
  for await (const { edit, report } of reportsOf(write, deviceId)) {
    edit.remove("reports", report.id);
  }
}

/** Notes that a device has synced. It sends no push, so one phone's sync never sets off another's. */
export function renewReports(call: Call): Promise<void> {
  return transact({ ...call, idempotencyKey: undefined }, async (write) => {
    const { db, now, caller } = write;
    let oldest = now;
    for await (const { edit, report } of reportsOf(write, caller.deviceId)) {
      edit.push = null;
      if (now - report.seenAt >= reportRenewalMs) {
        edit.put("reports", { ...report, seenAt: now });
      } else {
        oldest = Math.min(oldest, report.seenAt);
      }
    }
    await db
      .updateTable("devices")
      .set({ seen_at: now, renew_at: oldest + reportRenewalMs })
      .where("profile_id", "=", caller.profileId)
      .where("id", "=", caller.deviceId)
      .execute();
  });
}

export const reportHandlers = {
  putReport: createGroupWrite(
    () => ({}),
    async ({ groupId: _groupId, ...fields }, edit) => {
      const { profileId, deviceId } = edit.write.caller;
      const id = reportId(profileId, deviceId);
      const current = await edit.find("reports", id);
      if (current && isDeepStrictEqual(current, { ...current, ...fields }))
        return current;
      return edit.put("reports", {
        id,
        profileId,
        deviceId,
        ...fields,
        seenAt: edit.write.now,
      });
    },
  ),
} satisfies Partial<Handlers>;
