import { type ActivityEvent, limits } from "@social-clock/contract";
import { sql } from "kysely";

import { requireMember } from "../groups/openGroup.ts";
import { type Handlers, reading } from "../http/handler.ts";

export const activityHandlers = {
  listActivity: reading(async ({ groupId, before }, { db, caller }) => {
    await requireMember(db, groupId, caller.profileId);
    const feed = db
      .selectFrom("records")
      .select("data")
      .where("group_id", "=", groupId)
      .where("collection", "=", sql.lit("activity" as const))
      .orderBy("revision", "desc")
      .limit(sql.lit(limits.activityPage + 1));
    const page =
      before === undefined ? feed : feed.where("revision", "<", before);
    const events = (await page.execute()).map(
      ({ data }) => data as ActivityEvent,
    );
    return {
      events: events.slice(0, limits.activityPage),
      more: events.length > limits.activityPage,
    };
  }),
} satisfies Partial<Handlers>;
