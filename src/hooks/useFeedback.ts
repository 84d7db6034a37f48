import { useSetAtom } from "jotai";
import { useCallback, useRef, useState } from "react";
import { Keyboard } from "react-native";

import {
  type Question,
  questionAtom,
  type Toast,
  toastAtom,
} from "../atoms/feedbackAtoms";
import { describeFailure } from "../core/failure";
import { useCore } from "./useCore";

export function useToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useSetAtom(questionAtom);
  return useCallback(
    (question) => new Promise((answer) => ask({ ...question, answer })),
    [ask],
  );
}

/** Returns a function that runs `action` and shows a toast if it throws. */
export function useAttempt(): (action: () => unknown) => Promise<void> {
  const { i18n } = useCore();
  const toast = useToast();
  return useCallback(
    async (action) => {
      try {
        await action();
      } catch (error) {
        // An open keyboard would cover the toast.
        Keyboard.dismiss();
        toast({ text: describeFailure(i18n.t, error) });
      }
    },
    [i18n, toast],
  );
}

/** The same for something that takes a while: a second tap meanwhile does nothing. */
export function useTask(): {
  busy: boolean;
  run(action: () => unknown): Promise<void>;
} {
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);

  async function run(action: () => unknown) {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    await attempt(action);
    underWay.current = false;
    setBusy(false);
  }

  return { busy, run };
}
