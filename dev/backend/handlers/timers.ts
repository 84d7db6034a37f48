import {
  changeCountdown,
  isLive,
  mayEdit,
  mayManage,
  splitPrecondition,
  startCountdown,
  TimerFields,
} from "@social-clock/contract";
import * as v from "valibot";

import { allowIf, asEditor, asMember, found, type Handlers } from "../context";
import type { StoredGroup } from "../data";
import { revise } from "../revisions";
import { checkNew, checkPrecondition, staleVersion, stamp } from "./editing";

function listLiveCountdowns({ countdowns }: StoredGroup, now: number) {
  return Object.values(countdowns).filter((countdown) =>
    isLive(countdown, now),
  );
}

export const timerHandlers = {
  putPreset(context, input) {
    const { precondition, fields } = splitPrecondition(input);
    const { stored } = asEditor(context, fields.groupId);
    const current = stored.presets[fields.id];
    checkPrecondition(current, precondition);
    if (!current) checkNew(context, stored, "presets", fields.id);
    return revise(context, stored).put("presets", {
      ...fields,
      ...stamp(context, current),
    });
  },

  deletePreset(context, { groupId, id, ...precondition }) {
    const { stored } = asEditor(context, groupId);
    const preset = stored.presets[id];
    if (!preset) return {};
    checkPrecondition(preset, precondition);
    revise(context, stored).remove("presets", (row) => row.id === id);
    return {};
  },

  startCountdown(context, { groupId, ...fields }) {
    const { stored, member } = asMember(context, groupId);
    const { id, presetId } = fields;
    const now = context.now();
    const live = listLiveCountdowns(stored, now);
    const current =
      stored.countdowns[id] ??
      live.find((countdown) => presetId && countdown.presetId === presetId);
    if (current) return current;
    const timer = mayEdit(member.role, stored.group.editPolicy)
      ? fields
      : stored.presets[presetId ?? ""];
    allowIf(!!timer, "Only editors can start a timer that is not saved");
    checkNew(context, stored, "countdowns", id, live.length);
    const startAtUtc = Math.min(fields.startAtUtc, now);
    const started = {
      id,
      presetId,
      startAtUtc,
      ...v.parse(TimerFields, timer),
    };
    const { label, durationSec } = timer;
    const change = revise(context, stored);
    change.announce("countdown_started", id, { label, durationSec });
    return change.put(
      "countdowns",
      startCountdown(started, groupId, member.id),
    );
  },

  changeCountdown(context, { groupId, id, expectedVersion, action, at }) {
    const { stored, member } = asMember(context, groupId);
    const current = found(stored.countdowns[id], "countdown");
    allowIf(
      mayManage(member, stored.group.editPolicy, current.startedBy),
      "Only its starter and editors can change this countdown",
    );
    if (action !== "cancel" && current.version !== expectedVersion)
      throw staleVersion();
    if (action === "cancel" && current.state === "cancelled") return current;
    const now = context.now();
    const changed = changeCountdown(current, action, Math.min(at, now));
    if (!changed) throw staleVersion();
    if (isLive(changed, now) && !isLive(current, now)) {
      const liveCount = listLiveCountdowns(stored, now).length;
      checkNew(context, stored, "countdowns", id, liveCount);
    }
    const change = revise(context, stored);
    if (action === "cancel") {
      change.announce("countdown_cancelled", id, { label: current.label });
    }
    return change.put("countdowns", changed);
  },
} satisfies Partial<Handlers>;
