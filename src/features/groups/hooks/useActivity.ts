import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeFailure } from "../../../core/failure";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import {
  appendOlderPage,
  createFeed,
  getOldestRevision,
  mergeLatestPage,
} from "../services/feedPages";
import { recentActivity } from "../services/overview";

/** Returns the latest page, which sync keeps current, followed by the older pages fetched so far. */
export function useActivity(groupId: string) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const { busy, run } = useTask();
  const latestPage = useSelector((state) => recentActivity(state, groupId));
  const [feed, setFeed] = useState(() => createFeed(latestPage));
  const [failure, setFailure] = useState<string>();
  if (latestPage !== feed.latestPage)
    setFeed(mergeLatestPage(feed, latestPage));

  async function fetchOlderPage() {
    setFailure(undefined);
    try {
      const before = getOldestRevision(feed.events);
      const page = await sync.call("listActivity", { groupId, before });
      startTransition(() =>
        setFeed((current) => appendOlderPage(current, before, page)),
      );
    } catch (error) {
      setFailure(describeFailure(t, error));
    }
  }

  // Pages load during scrolling, so their updates are transitions, which React renders in slices.
  function loadOlderPage() {
    startTransition(() => {
      if (feed.hasMore) run(fetchOlderPage);
    });
  }

  return {
    events: feed.events,
    hasMore: feed.hasMore,
    busy,
    failure,
    loadOlderPage,
  };
}
