/** All that the home-screen widgets draw. It looks ahead, so they stay right while the app is closed. */
export interface WidgetSnapshot {
  /** The coming rings, soonest first. */
  alarms: { at: number; time: string; day: string; label: string }[];
  clocks: { zone: string; city: string }[];
  /** Soonest first; `endsAt` is on the wall clock. */
  timers: { label: string; endsAt: number }[];
  use24h: boolean;
}
