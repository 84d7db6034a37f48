import { WallTime } from "@social-clock/contract";
import * as v from "valibot";

/** In the phone's zone, from `start` up to `end`; it may span midnight. */
export const QuietHours = v.object({ start: WallTime, end: WallTime });
export type QuietHours = v.InferOutput<typeof QuietHours>;
