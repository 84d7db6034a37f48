import {
  type Countdown,
  isLive,
  roundsSeconds,
  type TimerFields,
} from "@social-clock/contract";
import fc from "fast-check";

import type { Core } from "../../../src/core/core";
import { hasLeft } from "../../../src/core/ringing/selectors";
import {
  countdownsOf,
  mayEditIn,
  mayManageIn,
  presetsOf,
} from "../../../src/core/sync/view";
import {
  changeTimer,
  resetTimer,
  startTimer,
} from "../../../src/features/timers/services/countdowns";
import { savePreset } from "../../../src/features/timers/services/presets";
import { defaultSound } from "../../../src/models/Sound";
import { indexArbitrary } from "./step";
import { defineUserAction, pickItem, requireApplicable } from "./userAction";

const countdownIndex = indexArbitrary;

const roundsArbitrary = fc.record({
  workSec: fc.constantFrom(120, 1500, 3000),
  breakSec: fc.constantFrom(60, 300),
  count: fc.integer({ min: 2, max: 4 }),
});

const timerArbitrary = fc
  .oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        durationSec: fc.constantFrom(30, 300, 1800, 7200, 43_200),
        rounds: fc.constant(null),
      }),
    },
    {
      weight: 1,
      arbitrary: roundsArbitrary.map((rounds) => ({
        durationSec: roundsSeconds(rounds),
        rounds,
      })),
    },
  )
  .map((length): TimerFields => ({
    ...length,
    label: "",
    soundId: defaultSound,
    vibrate: true,
  }));

function pickLiveCountdown({ store, time }: Core, index: number): Countdown {
  const countdowns = Object.values(countdownsOf(store.get()));
  return pickItem(
    countdowns.filter((countdown) => isLive(countdown, time.nowFor(countdown))),
    index,
  );
}

export const timerSteps = {
  startTimer: defineUserAction(3, timerArbitrary, ({ core }, timer) =>
    startTimer(core, timer),
  ),
  saveGroupTimer: defineUserAction(
    2,
    fc.record({ groupIndex: indexArbitrary, timer: timerArbitrary }),
    ({ core }, { groupIndex, timer }) => {
      const groupId = pickItem(
        Object.keys(core.store.get().groups),
        groupIndex,
      );
      requireApplicable(mayEditIn(core.store.get(), groupId));
      return savePreset(core, { ...timer, groupId });
    },
  ),
  startGroupCountdown: defineUserAction(
    5,
    fc.record({ presetIndex: indexArbitrary }),
    ({ core }, params) => {
      const preset = pickItem(
        Object.values(presetsOf(core.store.get())),
        params.presetIndex,
      );
      return startTimer(core, preset, {
        presetId: preset.id,
        groupId: preset.groupId,
      });
    },
  ),
  changeCountdown: defineUserAction(
    10,
    fc.record({
      countdownIndex,
      action: fc.constantFrom("pause", "pause", "pause", "extend", "cancel"),
    }),
    ({ core }, params) => {
      const { id, groupId, startedBy, state } = pickLiveCountdown(
        core,
        params.countdownIndex,
      );
      requireApplicable(mayManageIn(core.store.get(), groupId, startedBy));
      return changeTimer(
        core,
        id,
        params.action === "pause" && state === "paused"
          ? "resume"
          : params.action,
      );
    },
  ),
  resetTimer: defineUserAction(
    1,
    fc.record({ countdownIndex }),
    ({ core }, params) => {
      const { id, groupId } = pickLiveCountdown(core, params.countdownIndex);
      requireApplicable(!groupId);
      return resetTimer(core, id);
    },
  ),
  leaveOrRejoinCountdown: defineUserAction(
    3,
    fc.record({ countdownIndex }),
    ({ core }, params) => {
      const { id, groupId } = pickLiveCountdown(core, params.countdownIndex);
      requireApplicable(groupId);
      return hasLeft(core.store.get(), id)
        ? core.ringing.rejoinCountdown(id)
        : core.ringing.leaveCountdown(id);
    },
  ),
};
