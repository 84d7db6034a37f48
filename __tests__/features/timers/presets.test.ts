import { presetsOf } from "../../../src/core/sync/view";
import {
  deletePreset,
  savePreset,
} from "../../../src/features/timers/services/presets";
import { tea } from "../../core/ringing/scene";
import { createFamily, stateOf } from "../../core/sync/scene";

const getPresets = (phone) => Object.values(presetsOf(stateOf(phone)));

async function createGroupPreset() {
  const family = await createFamily();
  await savePreset(family.anna.core, {
    ...tea,
    durationSec: 180,
    groupId: family.groupId,
  });
  await family.time.settle();
  return { ...family, preset: getPresets(family.anna)[0] };
}

test("an edit of a group preset reaches the other member", async () => {
  const { anna, ben, time, preset } = await createGroupPreset();
  await savePreset(anna.core, { ...preset, durationSec: 240 }, preset);
  await time.settle();
  expect(getPresets(ben)).toMatchObject([{ id: preset.id, durationSec: 240 }]);
});

test("saving a group preset as personal keeps the group's original", async () => {
  const { anna, time, preset, groupId } = await createGroupPreset();
  await savePreset(anna.core, { ...preset, groupId: null }, preset);
  await time.settle();
  expect(new Set(getPresets(anna).map((saved) => saved.groupId))).toEqual(
    new Set([null, groupId]),
  );
});

test("a deletion reaches the other member after the undo timeout", async () => {
  const { anna, ben, time, preset } = await createGroupPreset();
  await deletePreset(anna.core, preset);
  await time.advance(30_000);
  expect(getPresets(ben)).toEqual([]);
});

test("an undone deletion is never sent", async () => {
  const { anna, time, preset } = await createGroupPreset();
  const undo = await deletePreset(anna.core, preset);
  await time.advance(2000);
  await undo();
  await time.advance(30_000);
  expect([anna.sent("deletePreset"), getPresets(anna)]).toEqual([[], [preset]]);
});
