import { alarmsOf } from "../../../../src/core/sync/view";
import { saveAlarm } from "../../../../src/features/alarms/services/alarms";
import {
  convertToDraft,
  createDraft,
} from "../../../../src/features/alarms/services/draft";
import {
  joinGroup,
  readInvitation,
} from "../../../../src/features/groups/services/membership";

/** Opens the app, runs `action(core)` after the launch sync, and ends the process once it is idle. */
export async function runInApp(phone, action = (_core) => undefined) {
  phone.open();
  await phone.time.settle();
  const result = await action(phone.core);
  await phone.time.settle();
  phone.leave();
  await phone.time.settle();
  phone.kill();
  return result;
}

/** Like `runInApp`, for `action(core, alarm)` with the phone's current version of the alarm. */
export function runWithAlarm(phone, alarmId: string, action) {
  return runInApp(phone, (core) =>
    action(core, alarmsOf(core.store.get())[alarmId]),
  );
}

export function createGroup(phone, name: string, editPolicy = "everyone") {
  return runInApp(phone, async ({ sync, newId }) => {
    const group = await sync.call("createGroup", { id: newId(), name });
    await sync.call("updateGroup", { groupId: group.id, editPolicy });
    return group;
  });
}

export function acceptInvitation(phone, { inviteCode }, terms = {}) {
  return runInApp(phone, async (core) =>
    joinGroup(core, await readInvitation(core, inviteCode), {
      optOut: [],
      quietHours: null,
      ...terms,
    }),
  );
}

/** Resolves to the new alarm's id. */
export function addAlarm(phone, fields) {
  return runInApp(phone, (core) =>
    saveAlarm(core, { ...createDraft(core.store.get()), ...fields }),
  );
}

export function editAlarm(phone, alarmId: string, changes) {
  return runWithAlarm(phone, alarmId, (core, alarm) =>
    saveAlarm(core, { ...convertToDraft(alarm), ...changes }, alarm),
  );
}
