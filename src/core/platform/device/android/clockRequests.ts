import { limits, whole } from "@social-clock/contract";
import { Linking } from "react-native";
import * as v from "valibot";

import { tabLink } from "../../../../models/routes";
import type { ClockRequest } from "../../events";
import type { HandleEvent } from "../phoneOs";

/** An `AlarmClock` intent. Any app can send one, so its extras are checked here. */
export interface ClockIntent {
  action: string;
  skipUi: boolean;
  message?: string;
  hour?: number;
  minutes?: number;
  /** Day 1 is Sunday. */
  days?: number[];
  vibrate?: boolean;
  /** Seconds. */
  length?: number;
}

const AlarmExtras = v.object({
  hour: whole(0, 23),
  minutes: v.optional(whole(0, 59), 0),
  days: v.optional(v.array(whole(1, 7)), []),
});
/** Android allows a whole day, which is a second more than a timer holds. */
const Length = whole(1, limits.timerSeconds + 1);

function toRequest(intent: ClockIntent): ClockRequest | null {
  const label = [...(intent.message ?? "").replace(/\s+/g, " ").trim()]
    .slice(0, limits.labelLength)
    .join("");
  if (intent.action.endsWith(".SET_TIMER") && v.is(Length, intent.length)) {
    const durationSec = Math.min(intent.length, limits.timerSeconds);
    return { kind: "setTimer", durationSec, label };
  }
  const extras = v.safeParse(AlarmExtras, intent);
  if (!intent.action.endsWith(".SET_ALARM") || !extras.success) return null;
  const { hour, minutes, days } = extras.output;
  return {
    kind: "setAlarm",
    hour,
    minute: minutes,
    repeatDays: [...new Set(days)].map((day) => day - 1).sort(),
    label,
    vibrate: intent.vibrate ?? null,
  };
}

export async function answerClockIntent(
  intent: ClockIntent,
  handle: HandleEvent,
): Promise<void> {
  const request = toRequest(intent);
  const tab = intent.action.includes("TIMER") ? "Timers" : "Alarms";
  await Promise.all([
    request && handle({ type: "request", request }),
    // A request that sets nothing always opens the app, so nobody believes that it did.
    (!request || !intent.skipUi) && Linking.openURL(tabLink(tab)),
  ]);
}
