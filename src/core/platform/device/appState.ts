import { AppState, type AppStateStatus } from "react-native";

import type { HandleEvent } from "./phoneOs";

export function listenToAppState(handle: HandleEvent): void {
  let last: "foreground" | "background" = "background";
  function follow(state: AppStateStatus) {
    // iOS is "inactive" under a system dialog or Control Centre, with the app still in view.
    if (state !== "active" && state !== "background") return;
    const type = state === "active" ? "foreground" : "background";
    if (type !== last) handle({ type });
    else if (type === "foreground") handle({ type: "changed" });
    last = type;
  }
  AppState.addEventListener("change", follow);
  follow(AppState.currentState);
}

export function inForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}
