import NativeApplication from "../../native/NativeIosApplication";
import type { HandleEvent } from "../phoneOs";

/** Keeps iOS from suspending the process while any call of `handle` is pending. */
export function wrapInBackgroundTask(handle: HandleEvent): HandleEvent {
  let pendingCount = 0;
  return async (event) => {
    pendingCount += 1;
    // Called for every event, because the task of an earlier event may have expired.
    NativeApplication.beginBackgroundTask();
    await handle(event);
    pendingCount -= 1;
    if (pendingCount === 0) NativeApplication.endBackgroundTask();
  };
}
