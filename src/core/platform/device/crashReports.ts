import { TurboModuleRegistry } from "react-native";

import type { Services } from "../services";

type Crashlytics = typeof import("@react-native-firebase/crashlytics");

/** A message can quote a name, a label or a secret, so only the error's class and stack frames are kept. */
function withoutMessage(error: unknown, where: string): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value in ${where}`);
  const bare = new Error(`${error.name} in ${where}`);
  const frames = (error.stack ?? "")
    .replace(`: ${error.message}`, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  bare.stack = [`Error: ${bare.message}`, ...frames].join("\n");
  return bare;
}

export function createCrashReports(): Services["crashReports"] {
  // Firebase is linked only into a build that has its configuration file.
  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics"))
    return { record: (error, where) => console.warn(where, error) };

  const firebase: Crashlytics = require("@react-native-firebase/crashlytics");
  const crashlytics = firebase.getCrashlytics();
  const reportUncaught = ErrorUtils.getGlobalHandler();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    ErrorUtils.setGlobalHandler((error, fatal) =>
      reportUncaught(withoutMessage(error, "uncaught"), fatal),
    );
  }
  return {
    record: (error, where) =>
      firebase.recordError(crashlytics, withoutMessage(error, where), where),
  };
}
