import { useAtomValue } from "jotai";

import { coreAtom } from "../atoms/stateAtoms";
import type { Core } from "../core/core";

export function useCore(): Core {
  return useAtomValue(coreAtom);
}
