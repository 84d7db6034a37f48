import { isDeepStrictEqual } from "node:util";

import { reportId } from "@social-clock/contract";
import { sql } from "kysely";

import type { Write } from "../groups/groupEdit.ts";
import { createGroupWrite } from "../groups/groupWrite.ts";
import { hasMember, openGroups } from "../groups/openGroup.ts";
import type { Handlers } from "../http/handler.ts";

/** Removes the reports of the caller's device `deviceId` from all of the caller's groups. */
export async function removeReports(
  write: Write,
  deviceId: string,
): Promise<void> {
  const { profileId } = write.caller;
  const id = reportId(profileId, deviceId);
  const edits = await openGroups(
    write,
    sql`${hasMember(profileId)} and (
      select data is not null from records r
      where r.group_id = g.id and r.collection = 'reports' and r.id = ${id})`,
  );
  for (const edit of edits) edit.remove("reports", id);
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
