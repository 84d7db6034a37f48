import type { Colors } from "../../../theme/theme";
import type { MemberStatus } from "../services/entry";

export const statusStyles = {
  armed: { icon: "alarm-check", color: "good" },
  up: { icon: "white-balance-sunny", color: "good" },
  oldVersion: { icon: "history", color: "tertiary" },
  held: { icon: "weather-night", color: "tertiary" },
  snoozed: { icon: "alarm-snooze", color: "tertiary" },
  unable: { icon: "alert", color: "error" },
  missed: { icon: "bell-alert-outline", color: "error" },
  stopped: { icon: "stop-circle-outline", color: "secondary" },
  notHeard: { icon: "help-circle-outline", color: "onSurfaceVariant" },
  notDue: { icon: "clock-outline", color: "onSurfaceVariant" },
  optedOut: { icon: "bell-off-outline", color: "onSurfaceVariant" },
} as const satisfies Record<
  MemberStatus,
  { icon: string; color: keyof Colors }
>;
