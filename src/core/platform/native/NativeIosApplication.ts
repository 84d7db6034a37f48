import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  /** The time zone, clock or locale changed, or AlarmKit has a new record. */
  readonly onSystemChange: CodegenTypes.EventEmitter<void>;
  /** `onSystemChange` is emitted only after this resolves. */
  observeSystemChanges(): Promise<void>;
  /** Defers suspension until `endBackgroundTask`, for about 30 s at most. Calls do not nest. */
  beginBackgroundTask(): void;
  endBackgroundTask(): void;
  /** While `disabled` is true, the screen does not lock automatically. */
  setIdleTimerDisabled(disabled: boolean): void;
  /** The URL with which the current scene was connected. */
  getLaunchUrl(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("ApplicationIOS");
