import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Milliseconds since boot, deep sleep included. */
  monotonic(): number;
  /** Differs after every restart, and not after a change of the wall clock. */
  bootId(): string;
  /** Day 0 is Sunday. */
  firstWeekday(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DeviceClock");
