import { limits, Refusal } from "@social-clock/contract";
import { sql } from "kysely";

import type { Database } from "../database/tables.ts";

const caps = {
  alarms: ["too_many_alarms", limits.alarmsPerGroup, "alarms"],
  presets: ["too_many_presets", limits.presetsPerGroup, "saved timers"],
  countdowns: [
    "too_many_countdowns",
    limits.countdownsPerGroup,
    "running countdowns",
  ],
  sounds: ["too_many_sounds", limits.soundsPerGroup, "sounds"],
} as const;

export type Capped = keyof typeof caps;

/**
 * The count holds only if the group is locked already, or its revision is checked on saving. A count
 * in the locking statement would miss the last writer's row.
 */
export async function admit(
  { db, now }: { db: Database; now: number },
  groupId: string,
  collection: Capped,
  id: string,
): Promise<void> {
  const present = sql`collection = ${sql.lit(collection)} and data is not null`;
  const { rows } = await sql<{ count: number; taken: boolean }>`
    select count(*),
      exists (select from records where ${present} and id = ${id} and group_id <> ${groupId}) as taken
    from records where ${present} and group_id = ${groupId} and ends_at > ${now}`.execute(
    db,
  );
  const [code, most, noun] = caps[collection];
  if (rows[0]?.taken) {
    throw new Refusal("id_taken", "Another group uses that id.", "id");
  }
  if ((rows[0]?.count ?? 0) >= most) {
    throw new Refusal(code, `A group holds at most ${most} ${noun}.`);
  }
}
