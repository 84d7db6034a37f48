import type { TFunction } from "i18next";

import { formatDigits } from "../../../core/time/format";

/** How far a city is ahead of this phone: "+4:30 h", "−6 h" or "Same time". */
export function offsetText(t: TFunction, minutes: number): string {
  if (minutes === 0) return t("worldClock.sameTime");
  const hours = formatDigits(Math.abs(minutes)).replace(":00", "");
  return t("worldClock.offset", { hours: (minutes > 0 ? "+" : "−") + hours });
}
