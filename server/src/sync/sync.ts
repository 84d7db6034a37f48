import { reportId } from "@social-clock/contract";

import { type Call, unauthorized } from "../http/call.ts";
import type { Handlers } from "../http/handler.ts";
import { renewReports } from "../reports/renewReports.ts";
import { readChanges } from "./changes.ts";
import type { SyncSummary } from "./summary.ts";

async function readSummary({ context, tokenHash }: Call): Promise<SyncSummary> {
  return (
    (tokenHash && (await context.loadSummary(tokenHash))) ?? unauthorized()
  );
}

export const syncHandlers = {
  async time(_input, { now }) {
    return { now };
  },

  async sync({ cursor }, call) {
    const summary = await readSummary(call);
    const { epoch, profileId, deviceId, displayName, supporter } = summary;
    const revisions = summary.revisions ?? {};
    if (summary.renewAt <= call.now) {
      Object.assign(
        revisions,
        await renewReports(call, reportId(profileId, deviceId)),
      );
    }
    const cursorRevisions = cursor?.epoch === epoch ? cursor.revisions : {};
    const groupIds = Object.keys(revisions);
    const staleRevisions = new Map(
      groupIds
        .filter((id) => cursorRevisions[id] !== revisions[id])
        .map((id) => [id, cursorRevisions[id] ?? 0]),
    );
    const { db, now } = call.context;
    const changes =
      staleRevisions.size > 0
        ? await readChanges(db, profileId, staleRevisions, call.now)
        : [];

    const profile = { displayName, supporter };
    const head = JSON.stringify({ epoch, now: now(), profile, groupIds });
    return `${head.slice(0, -1)},"changes":[${changes.join(",")}]}`;
  },
} satisfies Partial<Handlers>;
