import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import type { Services } from "../services";
import type { HandleEvent } from "./phoneOs";

/** Unknown counts as online, so that a request is tried. */
const isOnline = ({ isConnected }: NetInfoState) => isConnected !== false;

export function createNetwork(): Services["network"] {
  // Left alone, NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { isOnline: async () => isOnline(await NetInfo.refresh()) };
}

export function listenToNetwork(handle: HandleEvent): void {
  let wasOnline = true;
  NetInfo.addEventListener((state) => {
    if (isOnline(state) === wasOnline) return;
    wasOnline = isOnline(state);
    handle({ type: "changed" });
  });
}
