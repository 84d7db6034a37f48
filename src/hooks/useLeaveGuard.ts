import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./useFeedback";

/** Asks before an edited form is left. Call what it returns once the form is saved, before leaving. */
export function useLeaveGuard(edited: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(edited, async ({ data }) => {
    const question = {
      title: t("common.discard.title"),
      body: t("common.discard.body"),
      confirm: t("common.discard.confirm"),
      cancel: t("common.discard.cancel"),
      destructive: true,
    };
    if (released.current || (await confirm(question)))
      navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
