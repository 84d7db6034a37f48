import { useTranslation } from "react-i18next";

import { useCore } from "../../../hooks/useCore";
import { useTask, useToast } from "../../../hooks/useFeedback";

/** A list's props for pulling to sync. */
export function useRefresh() {
  const { t } = useTranslation();
  const { sync } = useCore();
  const toast = useToast();
  const { busy, run } = useTask();

  async function refresh() {
    if (!(await sync.refresh()))
      toast({ text: t("common.failure.unreachable") });
  }

  return { refreshing: busy, onRefresh: () => run(refresh) };
}
