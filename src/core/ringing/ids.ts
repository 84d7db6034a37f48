import * as v from "valibot";

import { Occurrence } from "../../models/Ledger";

const prefix = "ring/";

/** The id of an OS entry or a notification. An occurrence's id begins with its source's and a colon. */
export function idFor(occurrenceId: string, role: string | number): string {
  return `${prefix}${occurrenceId}#${role}`;
}

/** Each snooze has its own entry, so that it can be added before the last one is removed. */
export function entryIdOf({ id, snoozes }: Occurrence): string {
  return idFor(id, snoozes);
}

export function isRingingId(id: string): boolean {
  return id.startsWith(prefix);
}

/** The alarm or countdown that an entry or notification is for. */
export function sourceOf(id: string): string {
  return id.slice(prefix.length, id.indexOf(":"));
}

export function serializePayload(ring: Occurrence): string {
  return JSON.stringify({ ...ring, untold: null });
}

const Payload = v.pipe(v.string(), v.parseJson(), Occurrence);

/** Null for what another release of the app may have left in the OS. */
export function readPayload({
  payload,
}: {
  payload: string;
}): Occurrence | null {
  const result = v.safeParse(Payload, payload);
  return result.success ? result.output : null;
}
