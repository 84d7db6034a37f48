import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** While it is held, the processor stays on and JavaScript's timers run. Each call renews it for ten minutes. */
  acquire(): void;
  letGo(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakeLockAndroid");
