import {
  type Alarm,
  alarmDetail,
  choiceId,
  Refusal,
} from "@social-clock/contract";

import type { GroupEdit } from "../groups/groupEdit.ts";
import { openGroup } from "../groups/openGroup.ts";
import { nextVersion, openVersion } from "../groups/versioned.ts";
import { type Handlers, writing } from "../http/handler.ts";

export async function requireAlarm(
  edit: GroupEdit,
  id: string,
): Promise<Alarm> {
  const alarm = await edit.find("alarms", id);
  if (!alarm) throw new Refusal("not_found", "The group has no such alarm.");
  return alarm;
}

/** An edit made offline may name someone who has since gone. */
async function presentMembers(
  edit: GroupEdit,
  ids: string[],
): Promise<string[]> {
  const members = new Set((await edit.list("members")).map(({ id }) => id));
  return [...new Set(ids)].filter((id) => members.has(id));
}

export const alarmHandlers = {
  putAlarm: writing(
    async ({ groupId, id, expectedVersion, ...fields }, write) => {
      const target = { groupId, id, expectedVersion };
      const { edit, held, stamp } = await nextVersion(write, "alarms", target);
      const alarm = edit.put("alarms", {
        ...fields,
        ...stamp,
        memberIds:
          fields.memberIds && (await presentMembers(edit, fields.memberIds)),
        revision: edit.revision,
      });
      edit.log(
        held ? "alarm_edited" : "alarm_created",
        id,
        alarmDetail(alarm, held),
      );
      return alarm;
    },
  ),

  // Its choices stay until its tombstone is pruned, so that an undo wakes nobody who opted out.
  deleteAlarm: writing(async (target, write) => {
    const { edit, held } = await openVersion(write, "alarms", target);
    if (held) {
      edit.remove("alarms", held.id);
      edit.log("alarm_deleted", held.id, alarmDetail(held));
    }
    return {};
  }),

  putChoice: writing(async ({ groupId, ...fields }, write) => {
    const edit = await openGroup(write, groupId);
    await requireAlarm(edit, fields.alarmId);
    const { profileId } = write.caller;
    const id = choiceId(fields.alarmId, profileId);
    return edit.put("choices", { id, profileId, ...fields });
  }),
} satisfies Partial<Handlers>;
