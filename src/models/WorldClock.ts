import { Id, ZoneId } from "@social-clock/contract";
import * as v from "valibot";

export const WorldClock = v.object({
  id: Id,
  zone: ZoneId,
  cityLabel: v.string(),
  order: v.number(),
});
export type WorldClock = v.InferOutput<typeof WorldClock>;
