import { currentZoneId, resolveZone } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import type { WorldClock } from "../../../models/WorldClock";

function updateWorldClocks(
  { store }: Core,
  change: (clocks: WorldClock[]) => unknown,
): Promise<void> {
  return store.save(({ worldClocks }) => {
    change(worldClocks);
    worldClocks.forEach((clock, order) => Object.assign(clock, { order }));
  });
}

function insertWorldClock(core: Core, clock: WorldClock): Promise<void> {
  const isSame = ({ zone, cityLabel }: WorldClock) =>
    cityLabel === clock.cityLabel &&
    currentZoneId(zone) === currentZoneId(clock.zone);
  return updateWorldClocks(
    core,
    (clocks) =>
      clocks.some(isSame) || clocks.splice(clock.order, 0, { ...clock }),
  );
}

/** Throws if `zone` is missing from the device's zone data, since it would be displayed as UTC. */
export function requireKnownZone({ i18n }: Core, zone: string): void {
  if (!resolveZone(zone))
    throw new ExplainedFailure(i18n.t("worldClock.unknownZone"));
}

/** Appends `city` unless the list already contains it. */
export async function addWorldClock(
  core: Core,
  city: Pick<WorldClock, "zone" | "cityLabel">,
): Promise<void> {
  requireKnownZone(core, city.zone);
  await insertWorldClock(core, {
    ...city,
    id: core.newId(),
    order: core.store.get().worldClocks.length,
  });
}

/** Resolves to an undo function that restores `clock` at its previous index. */
export async function deleteWorldClock(
  core: Core,
  clock: WorldClock,
): Promise<() => Promise<void>> {
  let order = -1;
  await updateWorldClocks(core, (clocks) => {
    order = clocks.findIndex(({ id }) => id === clock.id);
    if (order >= 0) clocks.splice(order, 1);
  });
  return () => insertWorldClock(core, order < 0 ? clock : { ...clock, order });
}

export function moveWorldClock(
  core: Core,
  id: string,
  step: -1 | 1,
): Promise<void> {
  return updateWorldClocks(core, (clocks) => {
    const index = clocks.findIndex((clock) => clock.id === id);
    if (index >= 0 && clocks[index + step])
      clocks.splice(index + step, 0, ...clocks.splice(index, 1));
  });
}
