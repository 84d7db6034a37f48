import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";

import { OnScreen } from "../hooks/useNow";
import { useSelector } from "../hooks/useSelector";

function WhileOnScreen({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const foreground = useSelector((state) => state.live.foreground);
  const uncovered = useContext(OnScreen);
  return (
    <OnScreen value={focused && foreground && uncovered}>{children}</OnScreen>
  );
}

/** A navigator's `screenLayout`, which stops the ticking of screens that cannot be seen. */
export function whileOnScreen({ children }: { children: ReactNode }) {
  return <WhileOnScreen>{children}</WhileOnScreen>;
}
