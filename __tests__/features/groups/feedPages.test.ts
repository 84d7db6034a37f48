import {
  appendOlderPage,
  createFeed,
  mergeLatestPage,
} from "../../../src/features/groups/services/feedPages";

const buildEvents = (newest, oldest) =>
  Array.from({ length: newest - oldest + 1 }, (_, index) => ({
    revision: newest - index,
  }));

describe("feed pages", () => {
  it("keep an event that a new one pushes off the latest page", () => {
    const page = { events: buildEvents(10, 1), more: false };
    const feed = appendOlderPage(createFeed(buildEvents(60, 11)), 11, page);
    expect(mergeLatestPage(feed, buildEvents(61, 12))).toMatchObject({
      events: buildEvents(61, 1),
      hasMore: false,
    });
  });

  it("restart when more than a page arrives at once", () => {
    const feed = createFeed(buildEvents(3, 1));
    expect(mergeLatestPage(feed, buildEvents(100, 51))).toMatchObject({
      events: buildEvents(100, 51),
      hasMore: true,
    });
  });

  it("discard an older page that was requested before a restart", () => {
    const feed = createFeed(buildEvents(200, 151));
    const page = { events: buildEvents(10, 1), more: false };
    expect(appendOlderPage(feed, 11, page)).toBe(feed);
  });
});
