import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /**
   * Writes at most `maxSeconds` of `inputPath` to `outputPath` as 16-bit PCM in a CAF container.
   * Rejects, and leaves no file, if iOS cannot decode the input.
   */
  convertSound(
    inputPath: string,
    outputPath: string,
    maxSeconds: number,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SoundConverterIOS");
