import { optedOut } from "@social-clock/contract";
import { sql } from "kysely";

import { tryInvitation, unknownCode } from "../groups/inviteCodes.ts";
import { openGroups } from "../groups/openGroup.ts";
import type { Handlers } from "../http/handler.ts";
import { transact } from "../http/transact.ts";
import { listRecords } from "../sync/records.ts";
import { addMember } from "./membership.ts";

export const joiningHandlers = {
  async previewGroup({ code }, call) {
    const { db } = call.context;
    const { id, name } = (await tryInvitation(call, code)) ?? unknownCode();
    const members = await listRecords(db, id, "members");
    const alarms = await listRecords(db, id, "alarms");
    return { id, name, memberCount: members.length, alarms };
  },

  async joinGroup({ code, optOut }, call) {
    const found = await tryInvitation(call, code);
    return transact(call, async (write) => {
      if (!found) unknownCode();
      // By the code again: it may be replaced while this waits for the lock.
      const [edit] = await openGroups(
        write,
        sql`g.invite_code = ${found.invite_code}`,
      );
      if (!edit) unknownCode();
      const { profileId } = write.caller;
      if (await edit.find("members", profileId)) return edit.group;

      await addMember(edit, "member");
      const alarms =
        optOut.length > 0
          ? await edit.list("alarms", sql`id = any (${optOut})`)
          : [];
      for (const { id: alarmId } of alarms) {
        edit.put("choices", optedOut(alarmId, profileId));
      }
      edit.log("member_joined", null, {});
      return edit.group;
    });
  },
} satisfies Partial<Handlers>;
