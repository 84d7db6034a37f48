import isEqual from "fast-deep-equal";
import { useStore } from "jotai";
import { useCallback } from "react";
import { useSyncExternalStoreWithSelector } from "use-sync-external-store/with-selector";

import { stateAtom } from "../atoms/stateAtoms";
import type { Selector } from "../core/storage/selector";

/** A part of the state, as plain data. The component renders again only when its content changes. */
export function useSelector<Value>(select: Selector<Value>): Value {
  const atoms = useStore();
  const subscribe = useCallback(
    (listener: () => void) => atoms.sub(stateAtom, listener),
    [atoms],
  );
  const read = useCallback(() => atoms.get(stateAtom), [atoms]);
  return useSyncExternalStoreWithSelector(
    subscribe,
    read,
    read,
    select,
    isEqual,
  );
}
