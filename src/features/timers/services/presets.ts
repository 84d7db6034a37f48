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

const selectSortedPresets = selector(
  (state) => [presetsOf(state)],
  (presets) =>
    Object.values(presets).sort(
      (a, b) =>
        Number(a.groupId !== null) - Number(b.groupId !== null) ||
        a.durationSec - b.durationSec ||
        (a.id < b.id ? -1 : 1),
    ),
);

/** Personal presets, then group presets, each by ascending duration. Limited to `groupId` if given. */
export function selectPresetIds(state: State, groupId?: string): string[] {
  return selectSortedPresets(state)
    .filter((preset) => !groupId || preset.groupId === groupId)
    .map(({ id }) => id);
}

function createDeleteRecipe(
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
 * Creates a preset or updates `original`, and resolves to its id. If `groupId` differs from
 * `original.groupId`, it saves a copy, so a server rejection cannot lose the original.
 */
export async function savePreset(
  core: Core,
  { groupId, ...timer }: TimerFields & Pick<TimerPreset, "groupId">,
  original?: TimerPreset,
): Promise<string> {
  const state = core.store.get();
  const soundId = usableSound(state, timer.soundId, groupId);
  const fields = parseRequest(TimerFields, { ...timer, soundId });
  const basedOn = original?.groupId === groupId ? original : undefined;
  const id = basedOn?.id ?? core.newId();
  const version = basedOn?.version ?? 0;

  if (groupId) {
    if (!state.groups[groupId])
      throw new Refusal("not_found", `Unknown groupId ${groupId}`);
    if (
      !basedOn &&
      selectPresetIds(state, groupId).length >= limits.presetsPerGroup
    )
      throw new Refusal(
        "too_many_presets",
        `Group ${groupId} has ${limits.presetsPerGroup} presets`,
      );
    const input = { ...fields, groupId, id, expectedVersion: version };
    await core.store.save(
      enqueue(core, { route: "putPreset", input }, { basedOn }),
    );
    return id;
  }

  const profileId = state.profile?.id ?? null;
  const updatedAt = Math.round(core.time.wall());
  await core.store.save(({ presets }) => {
    presets[id] = {
      ...fields,
      id,
      groupId,
      ownerProfileId: profileId,
      updatedBy: profileId,
      updatedAt,
      version: version + 1,
    };
  });
  return id;
}

/** Resolves to an undo function. A group deletion stays in the outbox until the undo timeout expires. */
export async function deletePreset(
  core: Core,
  preset: TimerPreset,
): Promise<() => Promise<void>> {
  await core.store.save(
    createDeleteRecipe(core, preset, core.time.steady() + undoMs + 1000),
  );
  return async () => {
    if (!preset.groupId) await savePreset(core, preset, preset);
    else if (!(await withdraw(core, preset.id))) await savePreset(core, preset);
  };
}
