import {
  alarmDetail,
  choiceId,
  getAnswerDetail,
  isAnswer,
  isFor,
  limits,
  Refusal,
  reportId,
  responseOf,
  splitPrecondition,
  supersedes,
} from "@social-clock/contract";
import isEqual from "fast-deep-equal";

import { asEditor, asMember, found, type Handlers } from "../context";
import { revise } from "../revisions";
import { checkNew, checkPrecondition, stamp } from "./editing";

export const alarmHandlers = {
  putAlarm(context, input) {
    const { precondition, fields } = splitPrecondition(input);
    const { stored } = asEditor(context, fields.groupId);
    const current = stored.alarms[fields.id];
    checkPrecondition(current, precondition);
    if (!current) checkNew(context, stored, "alarms", fields.id);
    const change = revise(context, stored);
    const alarm = change.put("alarms", {
      ...fields,
      ...stamp(context, current),
      memberIds:
        fields.memberIds &&
        [...new Set(fields.memberIds)].filter((id) => id in stored.members),
      revision: stored.revision,
    });
    const type = current ? "alarm_edited" : "alarm_created";
    change.announce(type, alarm.id, alarmDetail(alarm, current));
    return alarm;
  },

  deleteAlarm(context, { groupId, id, ...precondition }) {
    const { stored } = asEditor(context, groupId);
    const alarm = stored.alarms[id];
    if (!alarm) return {};
    checkPrecondition(alarm, precondition);
    const change = revise(context, stored);
    change.remove("alarms", (row) => row.id === id);
    change.announce("alarm_deleted", id, alarmDetail(alarm));
    return {};
  },

  putChoice(context, { groupId, ...fields }) {
    const { stored, member } = asMember(context, groupId);
    found(stored.alarms[fields.alarmId], "alarm");
    return revise(context, stored).put("choices", {
      ...fields,
      id: choiceId(fields.alarmId, member.id),
      profileId: member.id,
    });
  },

  postResponse(context, { groupId, ...fields }) {
    const { stored, member } = asMember(context, groupId);
    const alarm = found(stored.alarms[fields.alarmId], "alarm");
    if (fields.dueAt > context.now() + limits.answerAheadMs) {
      throw new Refusal("not_due", "This ring is not due yet", "dueAt");
    }
    const onlyMe = fields.onlyMe || !isFor(alarm, member.id);
    const response = responseOf({ ...fields, onlyMe }, member.id);
    const current = stored.responses[response.id];
    if (current && !supersedes(response, current)) return current;
    const answer = isAnswer(response) ? response : undefined;
    const change = revise(context, stored, { answer });
    if (answer && answer.action !== current?.action) {
      change.announce("answered", alarm.id, getAnswerDetail(alarm, answer), {
        at: Math.min(answer.at, context.now()),
      });
    }
    return change.put("responses", response);
  },

  putReport(context, { groupId, ...fields }) {
    const { stored } = asMember(context, groupId);
    const { profileId, deviceId } = context.session;
    const id = reportId(profileId, deviceId);
    const current = stored.reports[id];
    if (current && isEqual(current, { ...current, ...fields })) return current;
    return revise(context, stored).put("reports", {
      ...fields,
      id,
      profileId,
      deviceId,
      seenAt: context.now(),
    });
  },
} satisfies Partial<Handlers>;
