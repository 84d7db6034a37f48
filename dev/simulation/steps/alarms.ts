import type { Alarm } from "@social-clock/contract";
import fc from "fast-check";

import type { Core } from "../../../src/core/core";
import { alarmsOf, mayEditIn } from "../../../src/core/sync/view";
import { addDays } from "../../../src/core/time/dates";
import { localTime } from "../../../src/core/time/zones";
import {
  deleteAlarm,
  saveAlarm,
  switchAlarm,
} from "../../../src/features/alarms/services/alarms";
import {
  convertToDraft,
  createDraft,
  type Draft,
  moveDraftToGroup,
} from "../../../src/features/alarms/services/draft";
import {
  getActiveExceptions,
  pauseAlarm,
  skipNextRing,
  undoException,
} from "../../../src/features/alarms/services/exceptions";
import { keepAsPersonalAlarm } from "../../../src/features/alarms/services/notices";
import {
  resolveTime,
  resolveTiming,
  timeArbitrary,
  timingArbitrary,
} from "./alarmFields";
import { defineStep, indexArbitrary } from "./step";
import {
  defineUserAction,
  pickItem,
  requireApplicable,
  waitInApp,
} from "./userAction";

/** Three repeating alarms are enough to reach the smallest OS cap of a scenario. */
const maxAlarmCount = 3;

const alarmIndex = indexArbitrary;
const scope = fc.constantFrom("me", "everyone");
const details = fc.record({
  snoozeMin: fc.constantFrom(1, 5, 10, 30),
  responseMode: fc.constantFrom("together", "individual"),
  label: fc.constantFrom("", "Work", "School"),
});

const listAlarms = (core: Core) => Object.values(alarmsOf(core.store.get()));

function pickEditableAlarm(core: Core, index: number): Alarm {
  return pickItem(
    listAlarms(core).filter(({ groupId }) =>
      mayEditIn(core.store.get(), groupId),
    ),
    index,
  );
}

function pickAlarmForScope(
  core: Core,
  params: { alarmIndex: number; scope: string },
): Alarm {
  return params.scope === "me"
    ? pickItem(listAlarms(core), params.alarmIndex)
    : pickEditableAlarm(core, params.alarmIndex);
}

/** Null, which means a personal alarm, is one candidate. Each editable group is two. */
function pickGroupId({ store }: Core, index: number): string | null {
  const groupIds = Object.keys(store.get().groups).filter((id) =>
    mayEditIn(store.get(), id),
  );
  return pickItem([...groupIds, ...groupIds, null], index);
}

function editAlarm(core: Core, alarm: Alarm, changes: Partial<Draft>) {
  return saveAlarm(core, { ...convertToDraft(alarm), ...changes }, alarm);
}

export const alarmSteps = {
  createAlarm: defineUserAction(
    8,
    fc.record({ groupIndex: indexArbitrary, timing: timingArbitrary, details }),
    ({ core }, params) => {
      requireApplicable(listAlarms(core).length < maxAlarmCount);
      const draft = createDraft(
        core.store.get(),
        pickGroupId(core, params.groupIndex),
      );
      return saveAlarm(core, {
        ...draft,
        ...resolveTiming(core, params.timing),
        ...params.details,
      });
    },
  ),
  changeAlarmTime: defineUserAction(
    12,
    fc.record({ alarmIndex, time: timeArbitrary }),
    ({ core }, params) => {
      const alarm = pickEditableAlarm(core, params.alarmIndex);
      return editAlarm(
        core,
        alarm,
        resolveTime(core, params.time, alarm.groupZone),
      );
    },
  ),
  changeAlarmSchedule: defineUserAction(
    5,
    fc.record({ alarmIndex, timing: timingArbitrary }),
    ({ core }, params) =>
      editAlarm(core, pickEditableAlarm(core, params.alarmIndex), {
        ...resolveTiming(core, params.timing),
        enabled: true,
      }),
  ),
  changeAlarmDetails: defineUserAction(
    3,
    fc.record({ alarmIndex, details }),
    async (context, params) => {
      // A sync can change the alarm while the editor is open.
      const alarm = pickEditableAlarm(context.core, params.alarmIndex);
      await waitInApp(context, 3000);
      await editAlarm(context.core, alarm, params.details);
    },
  ),
  chooseMembers: defineUserAction(
    2,
    fc.record({ alarmIndex, excludedIndex: fc.nat(3) }),
    ({ core }, params) => {
      const alarm = pickEditableAlarm(core, params.alarmIndex);
      const members = core.store.get().groups[alarm.groupId ?? ""]?.members;
      requireApplicable(members);
      return editAlarm(core, alarm, {
        memberIds: Object.keys(members).toSpliced(params.excludedIndex, 1),
      });
    },
  ),
  moveAlarmToGroup: defineUserAction(
    2,
    fc.record({ alarmIndex, groupIndex: indexArbitrary }),
    ({ core }, params) => {
      const alarm = pickEditableAlarm(core, params.alarmIndex);
      return saveAlarm(
        core,
        moveDraftToGroup(
          convertToDraft(alarm),
          pickGroupId(core, params.groupIndex),
        ),
        alarm,
      );
    },
  ),
  switchAlarmForMe: defineUserAction(
    5,
    fc.record({ alarmIndex, isOn: fc.constantFrom(true, true, false) }),
    ({ core }, params) =>
      switchAlarm(
        core,
        pickItem(listAlarms(core), params.alarmIndex),
        params.isOn,
      ),
  ),
  switchAlarmForEveryone: defineUserAction(
    1,
    fc.record({ alarmIndex }),
    ({ core }, params) => {
      const alarm = pickEditableAlarm(core, params.alarmIndex);
      requireApplicable(alarm.groupId);
      return editAlarm(core, alarm, { enabled: !alarm.enabled });
    },
  ),
  deleteAlarm: defineUserAction(
    3,
    fc.record({ alarmIndex, isUndone: fc.boolean() }),
    async (context, params) => {
      const undoDeletion = await deleteAlarm(
        context.core,
        pickEditableAlarm(context.core, params.alarmIndex),
      );
      if (params.isUndone) await waitInApp(context, 3000).then(undoDeletion);
    },
  ),
  skipNextRing: defineUserAction(
    3,
    fc.record({ alarmIndex, scope }),
    ({ core }, params) =>
      skipNextRing(core, pickAlarmForScope(core, params), params.scope),
  ),
  pauseAlarm: defineUserAction(
    2,
    fc.record({ alarmIndex, scope, dayCount: fc.integer({ min: 1, max: 4 }) }),
    ({ core }, params) => {
      const today = localTime(
        core.time.wall(),
        core.store.get().live.zone,
      ).date;
      return pauseAlarm(
        core,
        pickAlarmForScope(core, params),
        params.scope,
        addDays(today, params.dayCount),
      );
    },
  ),
  undoSkipOrPause: defineUserAction(
    2,
    fc.record({ exceptionIndex: indexArbitrary }),
    ({ core }, params) => {
      const exceptions = listAlarms(core).flatMap((alarm) =>
        getActiveExceptions(core.store.get(), alarm, core.time.wall()).map(
          (exception) => ({ alarm, exception }),
        ),
      );
      const picked = pickItem(exceptions, params.exceptionIndex);
      return undoException(core, picked.alarm, picked.exception);
    },
  ),
  keepLostAlarm: defineUserAction(
    1,
    fc.record({ noticeIndex: indexArbitrary }),
    ({ core }, params) => {
      const notices = core.store
        .get()
        .notices.filter((notice) => notice.type === "alarmLost");
      return keepAsPersonalAlarm(core, pickItem(notices, params.noticeIndex));
    },
  ),
  skipFromNotification: defineStep(
    2,
    fc.constant(null),
    ({ participant: { phone, recorder }, count }, _params, name) => {
      const isDisplayed = Object.values(phone.data.notifications).some(
        ({ buttons }) => buttons?.some(({ id }) => id === "skip"),
      );
      if (!isDisplayed) return;
      count(`action: ${name}`);
      recorder.recordEvent({ type: "actionStarted" });
      phone.press("skip");
    },
  ),
};
