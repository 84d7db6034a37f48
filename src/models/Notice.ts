import { Alarm, Instant, RefusalBody } from "@social-clock/contract";
import * as v from "valibot";

const common = { id: v.string(), at: Instant };

/** Something that the user must learn of. It stays until they close it. */
export const Notice = v.variant("type", [
  v.object({
    ...common,
    type: v.literal("refused"),
    code: RefusalBody.entries.code,
    subject: v.picklist(["alarm", "timer"]),
    label: v.string(),
    /** The alarm as it stands without the change, if there is one. */
    standing: v.nullable(Alarm),
  }),
  v.object({
    ...common,
    type: v.literal("alarmLost"),
    alarm: Alarm,
    groupName: v.string(),
  }),
  v.object({
    ...common,
    type: v.literal("missed"),
    subject: v.picklist(["alarm", "timer"]),
    label: v.string(),
    dueAt: Instant,
  }),
  /** Another member's answer ended this phone's ring. */
  v.object({
    ...common,
    type: v.literal("answeredByOther"),
    label: v.string(),
    groupId: v.string(),
    profileId: v.string(),
    action: v.picklist(["dismissed", "up"]),
  }),
  v.object({ ...common, type: v.literal("dataSetAside") }),
  v.object({ ...common, type: v.literal("profileDeleted") }),
]);
export type Notice = v.InferOutput<typeof Notice>;
