import { useStore } from "jotai";

import { coreAtom } from "../atoms/stateAtoms";
import type { Core } from "../core/core";

/** A root's core never changes. `useAtomValue` would subscribe, and render each caller twice on mount. */
export function useCore(): Core {
  return useStore().get(coreAtom);
}
