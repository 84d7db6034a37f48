import { atom, createStore } from "jotai";

import type { Core } from "../core/core";
import type { State } from "../models/State";

const sourceAtom = atom<{ core: Core; state: State } | null>(null);

const connectedAtom = atom((get) => {
  const source = get(sourceAtom);
  if (!source) throw new Error("The screens have no core");
  return source;
});

export const coreAtom = atom((get) => get(connectedAtom).core);
export const stateAtom = atom((get) => get(connectedAtom).state);

/** One React root's atoms. `follow` keeps them in step with the core, and returns the way to stop. */
export function createAtoms(core: Core) {
  const atoms = createStore();
  const copy = () => atoms.set(sourceAtom, { core, state: core.store.get() });
  copy();
  return {
    atoms,
    follow() {
      copy();
      return core.store.subscribe(copy);
    },
  };
}
