import {
  limits,
  parseRequest,
  Refusal,
  TimerFields,
  type TimerPreset,
} from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { selector } from "../../../core/storage/selector";
import type { Recipe } from "../../../core/storage/store";
import { enqueue, withdraw } from "../../../core/sync/outbox";
import { presetsOf } from "../../../core/sync/view";
import { undoMs } from "../../../models/Outbox";
import type { State } from "../../../models/State";
import { usableSound } from "../../sounds/services/library";

const presetsInOrder = selector(
  (state) => [presetsOf(state)],
  (presets) =>
    Object.values(presets).sort(
      (a, b) =>
        Number(a.groupId !== null) - Number(b.groupId !== null) ||
        a.durationSec - b.durationSec ||
        (a.id < b.id ? -1 : 1),
    ),
);

/** Mine and then my groups', shortest first; or those of one group. */
export function presetIdsOf(state: State, groupId?: string): string[] {
  return presetsInOrder(state)
    .filter((preset) => !groupId || preset.groupId === groupId)
    .map(({ id }) => id);
}

function removal(
  core: Core,
  { id, groupId, version }: TimerPreset,
  heldUntil?: number,
): Recipe {
  return groupId
    ? enqueue(
        core,
        {
          route: "deletePreset",
          input: { groupId, id, expectedVersion: version },
        },
        { heldUntil },
      )
    : ({ presets }) => delete presets[id];
}

/**
 * Creates a saved timer, or changes the one that a form `opened`. One given to another group, or
 * taken out of its own, is copied: a refusal then loses nothing. Resolves to its id.
 */
export async function savePreset(
  core: Core,
  { groupId, ...timer }: TimerFields & Pick<TimerPreset, "groupId">,
  opened?: TimerPreset,
): Promise<string> {
  const state = core.store.get();
  const soundId = usableSound(state, timer.soundId, groupId);
  const fields = parseRequest(TimerFields, { ...timer, soundId });
  const basedOn = opened?.groupId === groupId ? opened : undefined;
  const id = basedOn?.id ?? core.newId();
  const version = basedOn?.version ?? 0;

  if (groupId) {
    if (!state.groups[groupId]) throw new Refusal("not_found");
    if (
      !basedOn &&
      presetIdsOf(state, groupId).length >= limits.presetsPerGroup
    )
      throw new Refusal("too_many_presets");
    const input = { ...fields, groupId, id, expectedVersion: version };
    await core.store.save(
      enqueue(core, { route: "putPreset", input }, { basedOn }),
    );
    return id;
  }

  const me = state.profile?.id ?? null;
  const updatedAt = Math.round(core.time.wall());
  await core.store.save(({ presets }) => {
    presets[id] = {
      ...fields,
      id,
      groupId,
      ownerProfileId: me,
      updatedBy: me,
      updatedAt,
      version: version + 1,
    };
  });
  return id;
}

/** Gives the way to undo it. A group hears of the deletion only once Undo has gone. */
export async function deletePreset(
  core: Core,
  preset: TimerPreset,
): Promise<() => Promise<void>> {
  await core.store.save(
    removal(core, preset, core.time.steady() + undoMs + 1000),
  );
  return async () => {
    if (!preset.groupId) await savePreset(core, preset, preset);
    else if (!(await withdraw(core, preset.id))) await savePreset(core, preset);
  };
}
