import {
  type Alarm,
  AlarmFields,
  limits,
  parseRequest,
} from "@social-clock/contract";
import equal from "fast-deep-equal";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import { choiceOf, chooseForMe } from "../../../core/ringing/choices";
import type { Recipe } from "../../../core/storage/store";
import {
  enqueue,
  type EnqueueOptions,
  withdraw,
} from "../../../core/sync/outbox";
import { groupsOf, mayEditIn } from "../../../core/sync/view";
import { repeats } from "../../../core/time/ringTimes";
import { undoMs } from "../../../models/Outbox";
import {
  buildAlarmFields,
  convertToDraft,
  type Draft,
  isExpired,
  isRescheduled,
} from "./draft";
import { getRetainedExceptions } from "./retainedExceptions";

/** Exceeds `undoMs`, so that an Undo pressed as the snackbar closes still finds the deletion queued. */
const deletionDelayMs = undoMs + 1000;

export function putPersonalAlarm(
  core: Core,
  id: string,
  fields: AlarmFields,
): Recipe {
  const { alarms, profile } = core.store.get();
  if (!alarms[id] && Object.keys(alarms).length >= limits.personalAlarms)
    throw new ExplainedFailure(core.i18n.t("alarms.failure.tooMany", limits));
  const alarm: Alarm = {
    ...parseRequest(AlarmFields, fields),
    id,
    groupId: null,
    ownerProfileId: profile?.id ?? null,
    updatedBy: profile?.id ?? null,
    updatedAt: core.time.wall(),
    version: (alarms[id]?.version ?? 0) + 1,
    revision: 0,
  };
  return (state) => {
    state.alarms[id] = alarm;
  };
}

/** `basedOn` is the version that is edited, and is undefined for an alarm that is new to the group. */
export function putSharedAlarm(
  core: Core,
  alarm: AlarmFields & { id: string; groupId: string },
  basedOn?: Alarm,
): Recipe {
  const group = groupsOf(core.store.get())[alarm.groupId];
  if (!group)
    throw new ExplainedFailure(core.i18n.t("alarms.failure.groupGone"));
  if (!mayEditIn(core.store.get(), alarm.groupId))
    throw new ExplainedFailure(core.i18n.t("common.failure.forbidden"));
  if (!basedOn && Object.keys(group.alarms).length >= limits.alarmsPerGroup)
    throw new ExplainedFailure(
      core.i18n.t("common.refusal.too_many_alarms", limits),
    );
  const input = { ...alarm, expectedVersion: basedOn?.version ?? 0 };
  return enqueue(core, { route: "putAlarm", input }, { basedOn });
}

function removeAlarm(
  core: Core,
  { id, groupId, version }: Alarm,
  options?: EnqueueOptions,
): Recipe {
  if (!groupId) return ({ alarms }) => delete alarms[id];
  const input = { id, groupId, expectedVersion: version };
  return enqueue(core, { route: "deleteAlarm", input }, options);
}

/** Creates an alarm, or edits `previous`. Returns its id, which changes when the alarm leaves a group. */
export async function saveAlarm(
  core: Core,
  draft: Draft,
  previous?: Alarm,
): Promise<string> {
  const state = core.store.get();
  const now = core.time.wall();
  const fields = buildAlarmFields(state, draft, previous, now);
  const hasNewSchedule =
    !previous || isRescheduled(state, draft, previous, now);
  if (hasNewSchedule && fields.date && isExpired(state, fields, now))
    throw new ExplainedFailure(core.i18n.t("alarms.failure.past"));

  // A new version would notify the group, and make other members' queued edits stale.
  if (previous?.groupId && equal(previous, { ...previous, ...fields }))
    return previous.id;

  const { groupId } = draft;
  const isSameGroup = previous?.groupId === groupId;
  const isLeavingGroup = previous && previous.groupId !== null && !isSameGroup;
  const id = previous && !isLeavingGroup ? previous.id : core.newId();
  const recipes: Recipe[] = [];
  // A move between groups also stores a personal copy, which stays armed if the target group refuses it.
  if (!groupId || isLeavingGroup)
    recipes.push(putPersonalAlarm(core, id, fields));
  if (groupId)
    recipes.push(
      putSharedAlarm(
        core,
        { ...fields, id, groupId },
        isSameGroup ? previous : undefined,
      ),
    );
  if (groupId && previous && hasNewSchedule) {
    const savedAlarm = { ...previous, ...fields, id };
    const choice = choiceOf(state, savedAlarm);
    const exceptions = getRetainedExceptions(state, draft, previous, now);
    if (!equal(choice, { ...choice, ...exceptions }))
      recipes.push(chooseForMe(core, savedAlarm, exceptions));
  }
  if (isLeavingGroup) {
    recipes.push(removeAlarm(core, previous));
    // The personal copy from an unconfirmed move into that group would duplicate the new one.
    recipes.push(({ alarms }) => delete alarms[previous.id]);
  }
  await core.store.save((nextState) =>
    recipes.forEach((recipe) => recipe(nextState)),
  );
  return id;
}

/** Sets the list's switch: `enabled` of a personal alarm, or the user's `ringsForMe` of a shared one. */
export async function switchAlarm(
  core: Core,
  alarm: Alarm,
  isOn: boolean,
): Promise<void> {
  if (!isOn || alarm.groupId || repeats(alarm))
    return core.store.save(chooseForMe(core, alarm, { ringsForMe: isOn }));

  // A personal one-off is rescheduled from now, without its `date` if that has passed.
  const state = core.store.get();
  const now = core.time.wall();
  const fields = buildAlarmFields(state, convertToDraft(alarm), undefined, now);
  const date = isExpired(state, fields, now) ? null : fields.date;
  await core.store.save(putPersonalAlarm(core, alarm.id, { ...fields, date }));
}

async function restoreAlarm(core: Core, alarm: Alarm): Promise<void> {
  const { id, groupId } = alarm;
  if (!groupId) return core.store.save(putPersonalAlarm(core, id, alarm));
  const isWithdrawn = await withdraw(core, id);
  if (!isWithdrawn)
    await core.store.save(
      putSharedAlarm(core, { ...alarm, id: core.newId(), groupId }),
    );
}

/** Returns a function that undoes the deletion. */
export async function deleteAlarm(
  core: Core,
  alarm: Alarm,
): Promise<() => Promise<void>> {
  const heldUntil = core.time.steady() + deletionDelayMs;
  await core.store.save(removeAlarm(core, alarm, { heldUntil }));
  return () => restoreAlarm(core, alarm);
}
