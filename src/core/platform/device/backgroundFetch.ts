import { Platform } from "react-native";
import BackgroundFetch from "react-native-background-fetch";

import type { Services } from "../services";
import { inForeground } from "./appState";
import type { HandleEvent } from "./phoneOs";

export function listenToBackgroundFetch(
  handle: HandleEvent,
  crashReports: Services["crashReports"],
): void {
  async function run(taskId: string, timedOut: boolean) {
    if (!timedOut) await handle({ type: "backgroundFetch" });
    BackgroundFetch.finish(taskId);
  }

  async function configure() {
    if (Platform.OS === "android") {
      BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
        run(taskId, timeout),
      );
      // Android remembers the job. Scheduling it again from a headless start could cancel the run in hand.
      await inForeground();
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      (taskId) => run(taskId, false),
      (taskId) => run(taskId, true),
    );
  }

  configure().catch((error) => {
    // iOS rejects when the user has turned Background App Refresh off, which is no fault.
    if (Platform.OS === "android")
      crashReports.record(error, "backgroundFetch");
  });
}
