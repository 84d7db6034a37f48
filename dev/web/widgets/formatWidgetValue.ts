import { formatDigits } from "../../../src/core/time/format";
import { localTime } from "../../../src/core/time/zones";
import type {
  ClockFormat,
  WidgetValue,
} from "../../../src/models/WidgetSnapshot";

/** The text that Android's TextClock or Chronometer displays for `value` at the wall-clock time `now`. */
export function formatWidgetValue(
  value: WidgetValue,
  { use24h, am, pm }: ClockFormat,
  now: number,
): { digits: string; period: string | null } {
  if (value.kind === "text") return value;
  if (value.kind === "countdown") {
    const remainingSec = Math.ceil((value.endsAt - now) / 1000);
    return {
      digits: formatDigits(remainingSec).padStart(5, "0"),
      period: null,
    };
  }
  const { hour, minute } = localTime(now, value.zone);
  const minuteDigits = String(minute).padStart(2, "0");
  return use24h
    ? {
        digits: `${String(hour).padStart(2, "0")}:${minuteDigits}`,
        period: null,
      }
    : {
        digits: `${hour % 12 || 12}:${minuteDigits}`,
        period: hour < 12 ? am : pm,
      };
}
