import { type ActivityEvent, limits } from "@social-clock/contract";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeFailure } from "../../../core/failure";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { recentActivity } from "../services/overview";

function joined(newer: ActivityEvent[], older: ActivityEvent[]) {
  const seam = newer[newer.length - 1]?.revision ?? Infinity;
  return newer.concat(older.filter(({ revision }) => revision < seam));
}

/** The newest page, which the phone keeps up to date, and the older ones fetched so far. */
export function useActivity(groupId: string) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const { busy, run } = useTask();
  const recent = useSelector((state) => recentActivity(state, groupId));
  const [seen, setSeen] = useState(recent);
  const [atEnd, setAtEnd] = useState(recent.length < limits.activityPage);
  const [failure, setFailure] = useState<string>();
  const events = useMemo(() => joined(recent, seen), [recent, seen]);
  // A new event pushes an old one off the phone's page, which would leave a gap here.
  if (events[0] !== seen[0]) setSeen(events);

  async function fetchOlder() {
    setFailure(undefined);
    try {
      const before = events[events.length - 1]?.revision;
      const page = await sync.call("listActivity", { groupId, before });
      setSeen((held) => joined(held, page.events));
      setAtEnd(!page.more);
    } catch (error) {
      setFailure(describeFailure(t, error));
    }
  }

  return {
    events,
    atEnd,
    busy,
    failure,
    loadOlder: () => atEnd || run(fetchOlder),
  };
}
