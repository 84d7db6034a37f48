import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Stores a `WidgetSnapshot`, redraws the world-clock and timer widgets, and schedules each widget's next update. */
  publish(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WidgetsAndroid");
