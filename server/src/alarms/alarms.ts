import {
  type Alarm,
  alarmDetail,
  choiceId,
  Refusal,
  splitPrecondition,
} from "@social-clock/contract";

import type { GroupEdit } from "../groups/groupEdit.ts";
import { createGroupWrite } from "../groups/groupWrite.ts";
import { findEditable, prepareNextVersion } from "../groups/versioned.ts";
import type { Handlers } from "../http/handler.ts";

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
  putAlarm: createGroupWrite(
    ({ id }) => ({ alarms: id }),
    async (input, edit) => {
      const { fields } = splitPrecondition(input);
      const { current, metadata } = await prepareNextVersion(
        edit,
        "alarms",
        input,
      );
      const alarm = edit.put("alarms", {
        ...fields,
        ...metadata,
        memberIds:
          fields.memberIds && (await presentMembers(edit, fields.memberIds)),
        revision: edit.revision,
      });
      const eventType = current ? "alarm_edited" : "alarm_created";
      edit.log(eventType, alarm.id, alarmDetail(alarm, current));
      return alarm;
    },
  ),

  // Its choices stay until its tombstone is pruned, so that an undo keeps each member's opt-out.
  deleteAlarm: createGroupWrite(
    ({ id }) => ({ alarms: id }),
    async (target, edit) => {
      const current = await findEditable(edit, "alarms", target);
      if (current) {
        edit.remove("alarms", current.id);
        edit.log("alarm_deleted", current.id, alarmDetail(current));
      }
      return {};
    },
  ),

  putChoice: createGroupWrite(
    ({ alarmId }) => ({ alarms: alarmId }),
    async ({ groupId: _groupId, ...fields }, edit) => {
      await requireAlarm(edit, fields.alarmId);
      const { profileId } = edit.write.caller;
      const id = choiceId(fields.alarmId, profileId);
      return edit.put("choices", { id, profileId, ...fields });
    },
  ),
} satisfies Partial<Handlers>;
