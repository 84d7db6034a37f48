import {
  type Alarm,
  alarmDetail,
  choiceId,
  Refusal,
  splitPrecondition,
} from "@social-clock/contract";

import type { GroupEdit } from "../groups/groupEdit.ts";
import { openGroup } from "../groups/openGroup.ts";
import { openVersion, prepareNextVersion } from "../groups/versioned.ts";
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
  putAlarm: writing(async (input, write) => {
    const { fields } = splitPrecondition(input);
    const { edit, current, metadata } = await prepareNextVersion(
      write,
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
  }),

  // Its choices stay until its tombstone is pruned, so that an undo keeps each member's opt-out.
  deleteAlarm: writing(async (target, write) => {
    const { edit, current } = await openVersion(write, "alarms", target);
    if (current) {
      edit.remove("alarms", current.id);
      edit.log("alarm_deleted", current.id, alarmDetail(current));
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
