import type { State } from "../../models/State";
import type { LocalNotification } from "../platform/notifications";
import type {
  RingEntry,
  ScheduleEntry,
  SchedulerTraits,
} from "../platform/scheduler";
import { hourMs, minuteMs } from "../time/dates";
import { agendaOf, type Item } from "./agenda";
import { entryIdOf, idFor, serializePayload } from "./ids";
import { ringTimeoutMs } from "./rules";
import type { Wording } from "./wording";

const upcomingLeadMs = hourMs;
const syncLeadMs = { firstRing: 5 * minuteMs, other: minuteMs };
const chainGapMs = 30_000;
const reminderLeadsMs = [12 * hourMs, minuteMs];

/** At the cap, rings leave this share of it to the entries that go with them. */
const companionShare = 1 / 4;

/** An entry that goes with a ring. It is worded only if there is room for it. */
interface Companion {
  at: number;
  build(): ScheduleEntry;
}

function ringEntry({ at, ring }: Item, wording: Wording): RingEntry {
  return {
    kind: "ring",
    id: entryIdOf(ring),
    at,
    alert: wording.alert(ring),
    payload: serializePayload(ring),
  };
}

function notificationEntry(
  at: number,
  notification: LocalNotification,
): ScheduleEntry {
  return { kind: "notification", id: notification.id, at, notification };
}

function companionsOf(
  item: Item,
  { rungBy }: SchedulerTraits,
  wording: Wording,
): Companion[] {
  const { ring, isNext } = item;
  const companions: Companion[] = [];
  const add = (offsetMs: number, build: (at: number) => ScheduleEntry) => {
    const at = item.at + offsetMs;
    companions.push({ at, build: () => build(at) });
  };
  const addWake = (
    role: string,
    offsetMs: number,
    fields?: { payload: string },
  ) =>
    add(offsetMs, (at) => ({
      kind: "wake",
      id: idFor(ring.id, role),
      at,
      ...fields,
    }));
  const date = ring.state === "scheduled" && ring.slot?.date;

  if (isNext && date)
    add(-upcomingLeadMs, (at) =>
      notificationEntry(at, wording.upcoming(ring, date)),
    );
  if (rungBy === "app") {
    if (isNext && ring.groupId)
      addWake("sync", -(date ? syncLeadMs.firstRing : syncLeadMs.other));
    if (ring.state === "ringing")
      addWake("timeout", ringTimeoutMs, { payload: serializePayload(ring) });
  }
  if (rungBy === "notification") {
    for (let gap = chainGapMs; gap < ringTimeoutMs; gap += chainGapMs)
      add(gap, (at) => ({
        ...ringEntry(item, wording),
        id: `${entryIdOf(ring)}+${gap / 1000}`,
        at,
      }));
  }
  return companions;
}

/**
 * The entries that the OS should hold, the most needed first. That of a ring in progress is among
 * them although its time is past, as removing it would end the ring.
 */
export function plan(
  state: State,
  now: number,
  traits: SchedulerTraits,
  wording: Wording,
): ScheduleEntry[] {
  const { items, runsOutAt } = agendaOf(state, now, traits);
  // An iPhone tops up only while the app runs, so one place is kept for a reminder.
  const reminds = traits.rungBy !== "app";
  const room = traits.cap - Number(reminds);

  const reserve = Math.floor(room * companionShare);
  const companions = items
    .slice(0, room - reserve)
    .flatMap((item) => companionsOf(item, traits, wording))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, Math.max(reserve, room - items.length));
  const rings = items.slice(0, room - companions.length);

  const lastAt = Math.min(
    runsOutAt,
    rings.length < items.length ? (rings.at(-1)?.at ?? now) : Infinity,
  );
  const remindAt = reminderLeadsMs
    .map((lead) => lastAt - lead)
    .find((at) => at > now && at < Infinity);

  return [
    ...rings.map((item) => ringEntry(item, wording)),
    ...companions.map(({ build }) => build()),
    ...(reminds && remindAt
      ? [notificationEntry(remindAt, wording.runningOut())]
      : []),
  ];
}
