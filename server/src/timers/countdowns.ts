import {
  changeCountdown,
  type Countdown,
  type CountdownFields,
  isLive,
  mayEdit,
  mayManage,
  Refusal,
  startCountdown,
  TimerFields,
} from "@social-clock/contract";
import { sql } from "kysely";
import * as v from "valibot";

import type { GroupEdit } from "../groups/groupEdit.ts";
import { openGroup } from "../groups/openGroup.ts";
import { type Handlers, writing } from "../http/handler.ts";

async function alreadyStarted(
  edit: GroupEdit,
  { id, presetId }: CountdownFields,
): Promise<Countdown | undefined> {
  const { now } = edit.write;
  const same = await edit.find("countdowns", id);
  if (same || !presetId) return same;
  const current = await edit.list(
    "countdowns",
    sql`data is not null and ends_at > ${now}`,
  );
  return current.find(
    (other) => other.presetId === presetId && isLive(other, now),
  );
}

/** A member who may not edit starts a saved timer as it stands. */
async function permittedTimer(
  edit: GroupEdit,
  asked: CountdownFields,
): Promise<TimerFields> {
  if (mayEdit(edit.member.role, edit.group.editPolicy)) return asked;
  const preset = asked.presetId && (await edit.find("presets", asked.presetId));
  if (!preset)
    throw new Refusal(
      "forbidden",
      "You can only start the group's saved timers.",
    );
  return v.parse(TimerFields, preset);
}

export const countdownHandlers = {
  startCountdown: writing(async ({ groupId, ...asked }, write) => {
    const edit = await openGroup(write, groupId);
    const started = await alreadyStarted(edit, asked);
    if (started) return started;

    const timer = await permittedTimer(edit, asked);
    await edit.admit("countdowns", asked.id);
    const startAtUtc = Math.min(asked.startAtUtc, write.now);
    const countdown = startCountdown(
      { ...asked, ...timer, startAtUtc },
      groupId,
      edit.member.id,
    );
    const { id, label, durationSec } = edit.put("countdowns", countdown);
    edit.log("countdown_started", id, { label, durationSec });
    return countdown;
  }),

  changeCountdown: writing(
    async ({ groupId, id, expectedVersion, action, at }, write) => {
      const edit = await openGroup(write, groupId);
      const held = await edit.find("countdowns", id);
      if (!held)
        throw new Refusal("not_found", "The group has no such countdown.");
      if (!mayManage(edit.member, edit.group.editPolicy, held.startedBy)) {
        throw new Refusal(
          "forbidden",
          "Only its starter and editors can change a countdown.",
        );
      }

      const cancels = action === "cancel";
      if (cancels && held.state === "cancelled") return held;
      const next = changeCountdown(held, action, Math.min(at, write.now));
      if (!next || (!cancels && held.version !== expectedVersion)) {
        throw new Refusal("stale_version", "The countdown has changed since.");
      }
      edit.put("countdowns", next);
      if (cancels) edit.log("countdown_cancelled", id, { label: next.label });
      return next;
    },
  ),
} satisfies Partial<Handlers>;
