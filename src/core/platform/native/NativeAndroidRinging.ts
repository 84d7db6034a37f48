import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Sets the alarm stream to `volume`, from 0 to 100, and asks other apps to pause. */
  takeAlarmStream(volume: number): Promise<void>;
  /** Puts the stream's own volume back. */
  releaseAlarmStream(): void;
  vibrate(on: boolean): void;
  /** The activity over the lock screen closes when this is false. */
  setRinging(ringing: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RingingAndroid");
