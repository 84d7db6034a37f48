import type { Core } from "../core/core";
import { RingingCover } from "../features/ringing/components/RingingCover";
import { AppProvider } from "./AppProvider";

/** All that Android shows over the lock screen. Nothing here leads to the rest of the app. */
export function LockScreenApp({ core }: { core: Core }) {
  return (
    <AppProvider core={core}>
      <RingingCover />
    </AppProvider>
  );
}
