import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  canUseFullScreen(): Promise<boolean>;
  isBackgroundRestricted(): Promise<boolean>;
  openFullScreenSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RestrictionsAndroid");
