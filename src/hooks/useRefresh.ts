import { useTranslation } from "react-i18next";

import { useCore } from "./useCore";
import { useTask, useToast } from "./useFeedback";

/** `startRefresh` syncs with the server and shows the result in a toast. */
export function useRefresh() {
  const { t } = useTranslation();
  const { sync } = useCore();
  const showToast = useToast();
  const { busy, run } = useTask();

  async function syncGroups() {
    const succeeded = await sync.refresh();
    showToast({
      text: t(succeeded ? "common.refreshed" : "common.failure.unreachable"),
    });
  }

  return { isRefreshing: busy, startRefresh: () => run(syncGroups) };
}
