import { type Atom, atom, useAtomValue, useSetAtom } from "jotai";
import {
  createContext,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";

// The context holds an atom, so that a change of screen renders only the components that subscribe to it.
export const OnScreenContext = createContext<Atom<boolean>>(atom(true));

interface OnScreenProps {
  value: boolean;
  children: ReactNode;
}

/** `children` are on screen while `value` is true here and in every enclosing `OnScreen`. */
export function OnScreen({ value, children }: OnScreenProps) {
  const parentAtom = useContext(OnScreenContext);
  const [valueAtom] = useState(() => atom(value));
  const onScreenAtom = useMemo(
    () => atom((get) => get(valueAtom) && get(parentAtom)),
    [valueAtom, parentAtom],
  );
  const setValue = useSetAtom(valueAtom);
  useLayoutEffect(() => setValue(value), [setValue, value]);
  return <OnScreenContext value={onScreenAtom}>{children}</OnScreenContext>;
}

/** False inside a screen that is covered, on another tab, or in the background. */
export function useOnScreen(): boolean {
  return useAtomValue(useContext(OnScreenContext));
}
