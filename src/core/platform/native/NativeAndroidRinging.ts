import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Sets the alarm stream to `volume`, from 0 to 100, and asks other apps to pause. */
  takeAlarmStream(volume: number): Promise<void>;
  /** Puts the stream's own volume back. */
  releaseAlarmStream(): void;
  vibrate(on: boolean): void;
  /** The activity over the lock screen closes when this is false. */
  setRinging(ringing: boolean): void;
  /**
   * Makes the buttons of the notification tagged `target` send an "action" event without an unlock.
   * `actionIds` are in the buttons' order. Resolves to false if Android lists no such notification.
   */
  redirectActions(target: string, actionIds: string[]): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RingingAndroid");
