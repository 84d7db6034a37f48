import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /**
   * Writes `inputPath` to `outputPath` as a 16-bit PCM WAV file. A longer input is truncated to
   * `maxSeconds`, and a shorter one is repeated as many whole times as fit.
   * Rejects, and leaves no file, if iOS cannot decode the input.
   */
  convertSound(
    inputPath: string,
    outputPath: string,
    maxSeconds: number,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SoundConverterIOS");
