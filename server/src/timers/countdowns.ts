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
import { createGroupWrite } from "../groups/groupWrite.ts";
import type { Handlers } from "../http/handler.ts";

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
  requested: CountdownFields,
): Promise<TimerFields> {
  if (mayEdit(edit.member.role, edit.group.editPolicy)) return requested;
  const preset =
    requested.presetId && (await edit.find("presets", requested.presetId));
  if (!preset)
    throw new Refusal(
      "forbidden",
      "You can only start the group's saved timers.",
    );
  return v.parse(TimerFields, preset);
}

export const countdownHandlers = {
  startCountdown: createGroupWrite(
    ({ id }) => ({ countdowns: id }),
    async ({ groupId, ...requested }, edit) => {
      const started = await alreadyStarted(edit, requested);
      if (started) return started;

      const timer = await permittedTimer(edit, requested);
      await edit.admit("countdowns", requested.id);
      const startAtUtc = Math.min(requested.startAtUtc, edit.write.now);
      const countdown = startCountdown(
        { ...requested, ...timer, startAtUtc },
        groupId,
        edit.member.id,
      );
      const { id, label, durationSec } = edit.put("countdowns", countdown);
      edit.log("countdown_started", id, { label, durationSec });
      return countdown;
    },
  ),

  changeCountdown: createGroupWrite(
    ({ id }) => ({ countdowns: id }),
    async ({ id, expectedVersion, action, at }, edit) => {
      const current = await edit.find("countdowns", id);
      if (!current)
        throw new Refusal("not_found", "The group has no such countdown.");
      if (!mayManage(edit.member, edit.group.editPolicy, current.startedBy)) {
        throw new Refusal(
          "forbidden",
          "Only its starter and editors can change a countdown.",
        );
      }

      const { now } = edit.write;
      const isCancel = action === "cancel";
      if (isCancel && current.state === "cancelled") return current;
      const next = changeCountdown(current, action, Math.min(at, now));
      if (!next || (!isCancel && current.version !== expectedVersion)) {
        throw new Refusal("stale_version", "The countdown has changed since.");
      }
      if (isLive(next, now) && !isLive(current, now))
        await edit.admit("countdowns", id);
      edit.put("countdowns", next);
      if (isCancel) edit.log("countdown_cancelled", id, { label: next.label });
      return next;
    },
  ),
} satisfies Partial<Handlers>;
