import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { OnScreen } from "../hooks/useOnScreen";
import { useSelector } from "../hooks/useSelector";

function WhileOnScreen({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const foreground = useSelector((state) => state.live.foreground);
  return <OnScreen value={focused && foreground}>{children}</OnScreen>;
}

/** A navigator's `screenLayout`, which stops the ticking of screens that cannot be seen. */
export function whileOnScreen({ children }: { children: ReactNode }) {
  return <WhileOnScreen>{children}</WhileOnScreen>;
}
