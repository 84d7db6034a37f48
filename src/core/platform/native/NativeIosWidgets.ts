import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Stores a serialized `WidgetSnapshot` in the App Group, and reloads the widgets if it changed. */
  publishSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WidgetsIOS");
