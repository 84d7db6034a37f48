import { fireEvent, screen } from "@testing-library/react-native";

import { CityCard } from "../../../src/features/worldClock/components/CityCard";
import { CityTime } from "../../../src/features/worldClock/components/CityTime";
import { openTab } from "../../support/openTab";
import { countRenders } from "../../support/renderCounts";

async function addCity({ press, type, settle }, query) {
  await press("city-add");
  await type("city-query", query);
  await settle(() => fireEvent.press(screen.getAllByTestId("city-result")[0]));
}

/** Opens the World Clock in Berlin at 13:00 and adds the first result for `query`. */
async function openWithCity(query) {
  const app = await openTab("WorldClock", {
    startTime: "2027-01-11T13:00+01:00",
  });
  await addCity(app, query);
  return app;
}

test.each([
  ["Kolkata", "17:30", "Today · +4:30 h", "Day"],
  ["Kathmandu", "17:45", "Today · +4:45 h", "Day"],
  ["Eucla", "20:45", "Today · +7:45 h", "Night"],
  ["Chatham", "01:45", "Tomorrow · +12:45 h", "Night"],
  ["Marquesas", "02:30", "Today · −10:30 h", "Night"],
  ["Paris", "13:00", "Today · Same time", "Day"],
])(
  "at 13:00 in Berlin, %s shows %s, %s, %s",
  async (name, time, offset, dayPeriod) => {
    await openWithCity(name);
    expect(screen.getByTestId("city-name")).toHaveTextContent(name);
    expect(screen.getByTestId("city-time")).toHaveTextContent(time);
    expect(screen.getByTestId("city-offset")).toHaveTextContent(offset);
    expect(screen.getByTestId("city-day-period")).toHaveTextContent(dayPeriod);
  },
);

test("the offset follows the device's zone", async () => {
  const { phone, settle } = await openWithCity("Honolulu");
  await settle(() => phone.setZone("Pacific/Auckland"));
  expect(screen.getByTestId("city-offset")).toHaveTextContent(
    "Yesterday · −23 h",
  );
});

test("the time follows a wall clock change immediately", async () => {
  const { phone, settle } = await openWithCity("Tokyo");
  await settle(() => phone.moveClock(30 * 60_000));
  expect(screen.getByTestId("city-time")).toHaveTextContent("21:30");
});

test("only the time re-renders, once per minute", async () => {
  const { advance } = await openWithCity("Tokyo");
  expect(
    await countRenders({ CityCard, CityTime }, 4, () => advance(30_000)),
  ).toEqual({ CityCard: 0, CityTime: 2 });
});

test("results with the same name show their states", async () => {
  const { press, type } = await openTab("WorldClock");
  await press("city-add");
  await type("city-query", "Springfield");
  const [first, second] = screen.getAllByTestId("city-result");
  expect(first).toHaveTextContent(/Missouri/);
  expect(second).toHaveTextContent(/Massachusetts/);
});

test("the device's zone is named in the app's language", async () => {
  await openTab("WorldClock", { locale: "de-AT", zone: "Europe/Vienna" });
  expect(screen.getByTestId("device-time")).toHaveTextContent(/Wien$/);
});

test("Undo after a reorder restores the city and keeps the new order", async () => {
  const app = await openWithCity("Tokyo");
  for (const query of ["Lima", "Oslo"]) await addCity(app, query);
  await app.press("cities-edit");
  for (const label of ["Delete Tokyo", "Move Oslo up"])
    await app.settle(() => fireEvent.press(screen.getByLabelText(label)));
  await app.press("undo");
  const names = screen
    .getAllByTestId("city-name")
    .map(({ props }) => props.children);
  expect(names).toEqual(["Tokyo", "Oslo", "Lima"]);
});

test("adding a city twice lists it once", async () => {
  await addCity(await openWithCity("Tokyo"), "Tokyo");
  expect(screen.getAllByTestId("city")).toHaveLength(1);
});

test("the delete accessibility action removes a city", async () => {
  const { settle } = await openWithCity("Tokyo");
  await settle(() =>
    fireEvent(screen.getByTestId("city-name"), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    }),
  );
  expect(screen.getByText("No cities yet")).toBeOnTheScreen();
});
