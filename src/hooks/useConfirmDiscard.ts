import { useTranslation } from "react-i18next";

import { useConfirm } from "./useFeedback";

/** Returns a function that asks whether to discard a form's unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.discard.title"),
      body: t("common.discard.body"),
      confirm: t("common.discard.confirm"),
      cancel: t("common.discard.cancel"),
      destructive: true,
    });
}
