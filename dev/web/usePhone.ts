import { useEffect, useReducer } from "react";

import type { Phone } from "../phone/phone";

/** Renders again whenever anything about the phone changes. */
export function usePhone(phone: Phone) {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    redraw();
    return phone.watch(redraw);
  }, [phone]);
}
