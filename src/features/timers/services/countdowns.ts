import {
  changeCountdown,
  type Countdown,
  type CountdownAction,
  CountdownFields,
  isLive,
  limits,
  parseRequest,
  Refusal,
  startCountdown,
  type TimerFields,
} from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { enqueue } from "../../../core/sync/outbox";
import { countdownToJoin } from "../../../core/sync/overlay";
import { countdownsOf, groupsOf } from "../../../core/sync/view";
import { defaultSound } from "../../../models/Sound";
import type { State } from "../../../models/State";

interface StartResult {
  id: string;
  /** True if the preset was already running in the group, in which case `id` is that countdown. */
  joined: boolean;
}

async function startForGroup(
  core: Core,
  fields: CountdownFields,
  groupId: string,
): Promise<StartResult> {
  const group = groupsOf(core.store.get())[groupId];
  const running = countdownToJoin(group, fields);
  if (running) {
    await core.ringing.rejoinCountdown(running.id);
    return { id: running.id, joined: true };
  }
  const live = Object.values(group?.countdowns ?? {}).filter((other) =>
    isLive(other, fields.startAtUtc),
  );
  if (live.length >= limits.countdownsPerGroup)
    throw new Refusal(
      "too_many_countdowns",
      `Group ${groupId} has ${live.length} live countdowns`,
    );
  await core.store.save(
    enqueue(core, { route: "startCountdown", input: { ...fields, groupId } }),
  );
  return { id: fields.id, joined: false };
}

export async function startTimer(
  core: Core,
  timer: TimerFields,
  {
    presetId = null,
    groupId = null,
  }: Partial<Pick<Countdown, "presetId" | "groupId">> = {},
): Promise<StartResult> {
  const id = core.newId();
  const at = core.time.nowFor({ groupId });
  const fields = parseRequest(CountdownFields, {
    ...timer,
    id,
    presetId,
    startAtUtc: at,
  });
  if (groupId) return startForGroup(core, fields, groupId);

  await core.store.save(({ countdowns, profile }) => {
    countdowns[id] = {
      ...startCountdown(fields, null, profile?.id ?? null),
      began: { at, durationSec: fields.durationSec },
    };
  });
  return { id, joined: false };
}

/** Starts a personal timer without a preset, using the default sound and vibration. */
export function startQuickTimer(
  core: Core,
  durationSec: number,
  label = "",
): Promise<StartResult> {
  return startTimer(core, {
    label,
    durationSec,
    rounds: null,
    soundId: defaultSound,
    vibrate: core.store.get().settings.defaultVibrate,
  });
}

/** Applies `action` to countdown `id`. For a group countdown, the change is queued for all members. */
export async function changeTimer(
  core: Core,
  id: string,
  action: CountdownAction,
): Promise<void> {
  const current = countdownsOf(core.store.get())[id];
  if (!current) return;
  const { groupId, version: expectedVersion } = current;
  const at = core.time.nowFor(current);

  await core.store.save(
    groupId
      ? enqueue(core, {
          route: "changeCountdown",
          input: { groupId, id, expectedVersion, action, at },
        })
      : ({ countdowns }) => {
          const countdown = countdowns[id];
          if (action === "cancel") delete countdowns[id];
          else if (countdown)
            Object.assign(countdown, changeCountdown(countdown, action, at));
        },
  );
}

/** Returns a function that restores personal timer `id` to its current value. */
function createUndo({ store }: Core, id: string): () => Promise<void> {
  const countdown = store.get().countdowns[id];
  return () =>
    store.save(({ countdowns }) => {
      if (countdown) countdowns[id] = countdown;
    });
}

/** Pauses personal timer `id` at its initial duration. Resolves to an undo function. */
export async function resetTimer(
  core: Core,
  id: string,
): Promise<() => Promise<void>> {
  const undo = createUndo(core, id);
  await core.store.save(({ countdowns }) => {
    const countdown = countdowns[id];
    if (!countdown) return;
    countdown.durationSec =
      countdown.began?.durationSec ?? countdown.durationSec;
    countdown.pausedRemainingSec = countdown.durationSec;
    countdown.state = "paused";
    countdown.version += 1;
  });
  return undo;
}

export function isReset({
  groupId,
  pausedRemainingSec,
  durationSec,
}: Countdown): boolean {
  return !groupId && pausedRemainingSec === durationSec;
}

/** Deletes personal timer `id`. Resolves to an undo function. */
export async function deleteTimer(
  core: Core,
  id: string,
): Promise<() => Promise<void>> {
  const undo = createUndo(core, id);
  await changeTimer(core, id, "cancel");
  return undo;
}

/** Personal countdowns, newest first, then group countdowns by label. Pause and extend keep the order. */
export function selectSortedCountdowns(state: State): Countdown[] {
  const getStartTime = ({ id }: Countdown) =>
    state.countdowns[id]?.began?.at ?? 0;
  return Object.values(countdownsOf(state))
    .filter(
      (countdown) =>
        countdown.state === "running" || countdown.state === "paused",
    )
    .sort(
      (a, b) =>
        getStartTime(b) - getStartTime(a) ||
        (a.label + a.id < b.label + b.id ? -1 : 1),
    );
}
