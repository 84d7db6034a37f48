import type { TFunction } from "i18next";

import { formatDigits } from "../../../core/time/format";

/** Formats a zone difference of `minutes` as "+4:30 h", "−6 h" or "Same time". */
export function formatOffset(t: TFunction, minutes: number): string {
  if (minutes === 0) return t("worldClock.sameTime");
  const hours = formatDigits(Math.abs(minutes)).replace(":00", "");
  return t("worldClock.offset", { hours: (minutes > 0 ? "+" : "−") + hours });
}
