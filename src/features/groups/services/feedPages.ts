import {
  type ActivityEvent,
  limits,
  type RouteOutput,
} from "@social-clock/contract";

export interface Feed {
  /** The events in the store, which keeps at most `limits.activityPage`. */
  latestPage: ActivityEvent[];
  /** Newest first, without gaps. */
  events: ActivityEvent[];
  hasMore: boolean;
}

export function getOldestRevision(events: ActivityEvent[]): number {
  return events[events.length - 1]?.revision ?? 0;
}

export function createFeed(latestPage: ActivityEvent[]): Feed {
  const hasMore = latestPage.length >= limits.activityPage;
  return { latestPage, events: latestPage, hasMore };
}

/** Restarts from `latestPage` unless it overlaps `feed`, since events between them could be missing. */
export function mergeLatestPage(feed: Feed, latestPage: ActivityEvent[]): Feed {
  const oldestRevision = getOldestRevision(latestPage);
  if (!feed.events.some(({ revision }) => revision === oldestRevision))
    return createFeed(latestPage);
  const olderEvents = feed.events.filter(
    ({ revision }) => revision < oldestRevision,
  );
  return { ...feed, latestPage, events: [...latestPage, ...olderEvents] };
}

/** `page` was requested with the cursor `before`. It is discarded if `feed` has restarted since. */
export function appendOlderPage(
  feed: Feed,
  before: number,
  page: RouteOutput<"listActivity">,
): Feed {
  if (before !== getOldestRevision(feed.events)) return feed;
  return {
    ...feed,
    events: [...feed.events, ...page.events],
    hasMore: page.more,
  };
}
