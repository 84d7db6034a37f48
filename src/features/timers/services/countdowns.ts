import {
  changeCountdown,
  type Countdown,
  type CountdownAction,
  CountdownFields,
  isLive,
  limits,
  parseRequest,
  Refusal,
  remainingMs,
  startCountdown,
  type TimerFields,
} from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { endsOf } from "../../../core/ringing/countdownEnds";
import { hasLeft } from "../../../core/ringing/selectors";
import { enqueue } from "../../../core/sync/outbox";
import { countdownToJoin } from "../../../core/sync/overlay";
import { countdownsOf, groupsOf } from "../../../core/sync/view";
import type { PersonalCountdown } from "../../../models/Countdown";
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

/** Mutates the draft `countdown`. Resume subtracts `pauseRoundingMs`, so that a pause adds no time. */
function applyPersonalAction(
  countdown: PersonalCountdown,
  action: CountdownAction,
  at: number,
): void {
  const changed: PersonalCountdown | null = changeCountdown(
    countdown,
    action,
    at,
  );
  if (!changed) return;
  if (action === "pause")
    changed.pauseRoundingMs = Math.max(
      0,
      remainingMs(changed, at) - remainingMs(countdown, at),
    );
  if (action === "resume") changed.startAtUtc -= countdown.pauseRoundingMs ?? 0;
  Object.assign(countdown, changed);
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
          else if (countdown) applyPersonalAction(countdown, action, at);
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
    countdown.pauseRoundingMs = 0;
    countdown.state = "paused";
    countdown.version += 1;
  });
  return undo;
}

/** True if `countdown` is a personal timer that is paused with no elapsed time. */
export function isReset(countdown: PersonalCountdown): boolean {
  const { groupId, pausedRemainingSec, pauseRoundingMs, durationSec } =
    countdown;
  return !groupId && pausedRemainingSec === durationSec && !pauseRoundingMs;
}

/** False if `resetTimer` would change nothing. */
export function canReset(countdown: PersonalCountdown): boolean {
  const { durationSec, began } = countdown;
  const isExtended = began !== undefined && began.durationSec !== durationSec;
  return isExtended || !isReset(countdown);
}

/**
 * True if the next end of group `countdown` will not ring on this phone: the user has left it, the
 * end is in quiet hours, or it has already rung and was then moved by a pause that synced late.
 */
export function isRingSuppressed(
  { time }: Core,
  state: State,
  countdown: Countdown,
): boolean {
  if (!countdown.groupId) return false;
  if (hasLeft(state, countdown.id)) return true;
  const nextEnd = endsOf(state, countdown).find(
    ({ ring }) => ring.at > time.steady(),
  );
  return nextEnd !== undefined && (nextEnd.silent || nextEnd.done);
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
