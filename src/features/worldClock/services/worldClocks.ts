import { currentZoneId, resolveZone } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import type { WorldClock } from "../../../models/WorldClock";

function rearrange(
  { store }: Core,
  change: (clocks: WorldClock[]) => unknown,
): Promise<void> {
  return store.save(({ worldClocks }) => {
    change(worldClocks);
    worldClocks.forEach((clock, order) => Object.assign(clock, { order }));
  });
}

function insert(core: Core, clock: WorldClock): Promise<void> {
  const isSame = ({ zone, cityLabel }: WorldClock) =>
    cityLabel === clock.cityLabel &&
    currentZoneId(zone) === currentZoneId(clock.zone);
  return rearrange(
    core,
    (clocks) =>
      clocks.some(isSame) || clocks.splice(clock.order, 0, { ...clock }),
  );
}

/** A zone that the phone does not know would read as UTC. */
export function requireKnownZone({ i18n }: Core, zone: string): void {
  if (!resolveZone(zone))
    throw new ExplainedFailure(i18n.t("worldClock.unknownZone"));
}

/** Adds a city at the end, unless it is listed already. */
export async function addWorldClock(
  core: Core,
  city: Pick<WorldClock, "zone" | "cityLabel">,
): Promise<void> {
  requireKnownZone(core, city.zone);
  await insert(core, {
    ...city,
    id: core.newId(),
    order: core.store.get().worldClocks.length,
  });
}

/** Gives the way to put it back where it was. */
export async function deleteWorldClock(
  core: Core,
  clock: WorldClock,
): Promise<() => Promise<void>> {
  let order = -1;
  await rearrange(core, (clocks) => {
    order = clocks.findIndex(({ id }) => id === clock.id);
    if (order >= 0) clocks.splice(order, 1);
  });
  return () => insert(core, order < 0 ? clock : { ...clock, order });
}

export function moveWorldClock(
  core: Core,
  id: string,
  step: -1 | 1,
): Promise<void> {
  return rearrange(core, (clocks) => {
    const from = clocks.findIndex((clock) => clock.id === id);
    if (from >= 0 && clocks[from + step])
      clocks.splice(from + step, 0, ...clocks.splice(from, 1));
  });
}
