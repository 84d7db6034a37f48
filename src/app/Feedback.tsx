import { useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Portal, Snackbar, Text } from "react-native-paper";

import { questionAtom, toastAtom } from "../atoms/feedbackAtoms";
import { Button } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useCore } from "../hooks/useCore";
import { useAttempt } from "../hooks/useFeedback";
import { undoMs } from "../models/Outbox";
import { column, radius, spacing, touchSize } from "../theme/spacing";

export function ToastHost() {
  const { t } = useTranslation();
  const { services, store } = useCore();
  const { clock, device } = services;
  const attempt = useAttempt();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(
    () => (toast ? clock.after(undoMs, () => setToast(null)) : undefined),
    [clock, toast, setToast],
  );

  // A held shared deletion is sent when the app leaves the foreground, which ends its Undo.
  useEffect(() => {
    if (!toast?.undo) return undefined;
    return store.subscribe(({ live }) => {
      if (!live.foreground) setToast(null);
    });
  }, [store, toast, setToast]);

  // On Android, the Snackbar is a live region.
  useAnnouncement(device.os === "ios" ? toast?.text : undefined);

  if (!toast) return null;
  const { text, undo } = toast;
  return (
    <Portal>
      <Snackbar
        visible
        duration={Infinity}
        onDismiss={() => setToast(null)}
        action={
          undo && {
            label: t("common.undo"),
            onPress: () => attempt(undo),
            contentStyle: styles.undo,
            testID: "undo",
          }
        }
        pointerEvents={undo ? "auto" : "none"}
        style={styles.snackbar}
        wrapperStyle={styles.toast}
        testID="toast"
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

export function QuestionHost() {
  const [question, setQuestion] = useAtom(questionAtom);
  if (!question) return null;

  const answer = (yes: boolean) => {
    setQuestion(null);
    question.answer(yes);
  };

  return (
    <Dialog
      title={question.title}
      closeLabel={question.cancel}
      onClose={() => answer(false)}
      actions={
        <Button
          label={question.confirm}
          kind={question.destructive ? "danger" : "text"}
          onPress={() => answer(true)}
          testID="question-confirm"
        />
      }
      testID="question"
    >
      {question.body ? <Text variant="bodyLarge">{question.body}</Text> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar and the floating button.
  toast: { ...column, bottom: 156 },
  snackbar: { marginHorizontal: spacing.base, borderRadius: radius.md },
  undo: { minHeight: touchSize },
});
