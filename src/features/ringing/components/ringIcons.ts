import type { Occurrence } from "../../../models/Ledger";

export const ringIcons: Record<Occurrence["kind"], string> = {
  alarm: "alarm",
  timer: "timer-sand",
  test: "bell-ring-outline",
};
