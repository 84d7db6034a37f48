import {
  getAnswerDetail,
  getResponseIdPrefix,
  isAnswer,
  isFor,
  limits,
  Refusal,
  responseOf,
  supersedes,
} from "@social-clock/contract";

import { requireAlarm } from "../alarms/alarms.ts";
import { createGroupWrite } from "../groups/groupWrite.ts";
import type { Handlers } from "../http/handler.ts";

export const responseHandlers = {
  postResponse: createGroupWrite(
    (input) => ({
      alarms: input.alarmId,
      responses: getResponseIdPrefix(input),
    }),
    async (input, edit) => {
      const { now, caller } = edit.write;
      const alarm = await requireAlarm(edit, input.alarmId);
      if (input.dueAt > now + limits.answerAheadMs) {
        throw new Refusal("not_due", "That ring is not due yet.", "dueAt");
      }

      const onlyMe = input.onlyMe || !isFor(alarm, caller.profileId);
      const response = responseOf({ ...input, onlyMe }, caller.profileId);
      const current = await edit.find("responses", response.id);
      if (current && !supersedes(response, current)) return current;

      edit.put("responses", response);
      if (!isAnswer(response)) return response;
      edit.push = response;
      if (current?.action !== response.action) {
        edit.log("answered", alarm.id, getAnswerDetail(alarm, response), {
          at: Math.min(response.at, now),
        });
      }
      return response;
    },
  ),
} satisfies Partial<Handlers>;
