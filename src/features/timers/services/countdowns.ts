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

interface Started {
  id: string;
  /** The same saved timer was already running for the group. */
  joined: boolean;
}

async function startForGroup(
  core: Core,
  fields: CountdownFields,
  groupId: string,
): Promise<Started> {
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
    throw new Refusal("too_many_countdowns");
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
): Promise<Started> {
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

/** A timer that was not saved first, with the default sound and vibration. */
export function startQuickTimer(
  core: Core,
  durationSec: number,
  label = "",
): Promise<Started> {
  return startTimer(core, {
    label,
    durationSec,
    rounds: null,
    soundId: defaultSound,
    vibrate: core.store.get().settings.defaultVibrate,
  });
}

/** On a group's countdown, the change is for everyone. */
export async function changeTimer(
  core: Core,
  id: string,
  action: CountdownAction,
): Promise<void> {
  const shown = countdownsOf(core.store.get())[id];
  if (!shown) return;
  const { groupId, version: expectedVersion } = shown;
  const at = core.time.nowFor(shown);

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

/** A personal timer goes back to the length that it was started with, and waits. */
export function resetTimer({ store }: Core, id: string): Promise<void> {
  return store.save(({ countdowns }) => {
    const countdown = countdowns[id];
    if (!countdown) return;
    countdown.durationSec =
      countdown.began?.durationSec ?? countdown.durationSec;
    countdown.pausedRemainingSec = countdown.durationSec;
    countdown.state = "paused";
    countdown.version += 1;
  });
}

export function isReset({
  groupId,
  pausedRemainingSec,
  durationSec,
}: Countdown): boolean {
  return !groupId && pausedRemainingSec === durationSec;
}

/** Deletes a personal timer, and gives the way to undo that. */
export async function discardTimer(
  core: Core,
  id: string,
): Promise<() => Promise<void>> {
  const countdown = core.store.get().countdowns[id];
  await changeTimer(core, id, "cancel");
  return () =>
    core.store.save(({ countdowns }) => {
      if (countdown) countdowns[id] = countdown;
    });
}

/** Mine, newest first, and then my groups'. No button on a card changes its place. */
export function countdownsInOrder(state: State): Countdown[] {
  const beganAt = ({ id }: Countdown) => state.countdowns[id]?.began?.at ?? 0;
  return Object.values(countdownsOf(state))
    .filter(
      (countdown) =>
        countdown.state === "running" || countdown.state === "paused",
    )
    .sort(
      (a, b) =>
        beganAt(b) - beganAt(a) || (a.label + a.id < b.label + b.id ? -1 : 1),
    );
}
