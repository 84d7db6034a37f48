import {
  changeCountdown,
  isLive,
  mayEdit,
  mayManage,
  startCountdown,
  TimerFields,
} from "@social-clock/contract";
import * as v from "valibot";

import { allowIf, asEditor, asMember, found, type Handlers } from "../context";
import { revise } from "../revisions";
import { checkNew, checkVersion, staleVersion, stamp } from "./editing";

export const timerHandlers = {
  putPreset(context, { expectedVersion, ...fields }) {
    const { stored } = asEditor(context, fields.groupId);
    const held = stored.presets[fields.id];
    checkVersion(held, expectedVersion);
    if (!held) checkNew(context, stored, "presets", fields.id);
    return revise(context, stored).put("presets", {
      ...fields,
      ...stamp(context, held),
    });
  },

  deletePreset(context, { groupId, id, expectedVersion }) {
    const { stored } = asEditor(context, groupId);
    const preset = stored.presets[id];
    if (!preset) return {};
    checkVersion(preset, expectedVersion);
    revise(context, stored).remove("presets", (row) => row.id === id);
    return {};
  },

  startCountdown(context, { groupId, ...fields }) {
    const { stored, member } = asMember(context, groupId);
    const { id, presetId } = fields;
    const now = context.now();
    const live = Object.values(stored.countdowns).filter((countdown) =>
      isLive(countdown, now),
    );
    const held =
      stored.countdowns[id] ??
      live.find((countdown) => presetId && countdown.presetId === presetId);
    if (held) return held;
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
    const held = found(stored.countdowns[id], "countdown");
    allowIf(
      mayManage(member, stored.group.editPolicy, held.startedBy),
      "Only its starter and editors can change this countdown",
    );
    if (action !== "cancel") checkVersion(held, expectedVersion);
    else if (held.state === "cancelled") return held;
    const changed = changeCountdown(held, action, Math.min(at, context.now()));
    if (!changed) throw staleVersion();
    const change = revise(context, stored);
    if (action === "cancel") {
      change.announce("countdown_cancelled", id, { label: held.label });
    }
    return change.put("countdowns", changed);
  },
} satisfies Partial<Handlers>;
