import { events, services } from "../support/adapters";
import { idle, native, runTask } from "../support/android";

const { drawWidgetById } = native.AndroidWidget;
const firstRingAt = Date.parse("2027-01-11T07:00+01:00");

function createSnapshot({ periodFirst = false } = {}) {
  const emptyEntry = {
    expiresAt: null,
    cells: [{ title: "Next alarm", value: null, caption: "No alarm set" }],
  };
  const ringEntry = {
    expiresAt: firstRingAt,
    cells: [{ title: "Next alarm", value: { kind: "text", digits: "7:00", period: "AM" }, caption: "Mon, Jan 11" }],
  };
  return {
    clockFormat: { use24h: false, am: "AM", pm: "PM", periodFirst },
    nextAlarm: { link: "socialclock://alarms", entries: [ringEntry, emptyEntry] },
    worldClock: { link: "socialclock://world-clock", entries: [emptyEntry] },
    timer: { link: "socialclock://timers", entries: [emptyEntry] },
  };
}

async function publishSnapshot(snapshot = createSnapshot()) {
  await services.widgets.publish(snapshot);
  await idle();
}

const runWidgetTask = (widgetAction, width = 160) =>
  runTask("RNWidgetBackgroundTask", { widgetAction, widgetName: "NextAlarmWidget", widgetId: 2, width, height: 102 });

const collectTextProps = ({ props, children }) => (props.text ? [props] : children.flatMap(collectTextProps));
const getDrawnTrees = () => drawWidgetById.mock.lastCall[0];
const getDrawnTexts = () => collectTextProps(getDrawnTrees().light).map(({ text }) => text);

beforeEach(() => jest.spyOn(Date, "now").mockReturnValue(firstRingAt - 1));

// This test must run first, because the adapter keeps the last snapshot.
test("a task that starts the process waits for the core instead of drawing an empty widget", async () => {
  await runWidgetTask("WIDGET_ADDED");
  expect(events()).toEqual([{ type: "changed" }]);
  expect(drawWidgetById).not.toHaveBeenCalled();
});

test("publishing passes the snapshot to the native module as JSON", async () => {
  await publishSnapshot();
  expect(JSON.parse(native.WidgetsAndroid.publish.mock.lastCall[0])).toEqual(createSnapshot());
});

test("publishing draws the next alarm", async () => {
  await publishSnapshot();
  expect(drawWidgetById).toHaveBeenCalledWith(expect.anything(), "NextAlarmWidget", 1);
  expect(getDrawnTexts()).toEqual(["Next alarm", "7:00", "AM", "Mon, Jan 11"]);
});

test("the widget has a light and a dark variant", async () => {
  await publishSnapshot();
  expect(getDrawnTrees()).toMatchObject({
    light: { props: { backgroundColor: "#FFFFFF" } },
    dark: { props: { backgroundColor: "#192343" } },
  });
});

test("a tap opens the timeline's link", async () => {
  await publishSnapshot();
  expect(getDrawnTrees().light.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "socialclock://alarms" },
  });
});

test("the period precedes the digits if the clock format says so", async () => {
  await publishSnapshot(createSnapshot({ periodFirst: true }));
  expect(getDrawnTexts()).toEqual(["Next alarm", "AM", "7:00", "Mon, Jan 11"]);
});

test("an update at an entry's expiry draws the following entry", async () => {
  await publishSnapshot();
  Date.now.mockReturnValue(firstRingAt);
  await runWidgetTask("WIDGET_UPDATE");
  expect(getDrawnTexts()).toEqual(["Next alarm", "No alarm set"]);
});

test("a narrower widget gets smaller digits", async () => {
  const getDigitSize = () => collectTextProps(getDrawnTrees().light)[1].fontSize;
  await publishSnapshot();
  const initialSize = getDigitSize();
  await runWidgetTask("WIDGET_RESIZED", 110);
  expect(getDigitSize()).toBeLessThan(initialSize);
});
