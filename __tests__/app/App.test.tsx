import { screen } from "@testing-library/react-native";

import { createWorld } from "../../dev/phone/world";
import { showApp } from "../support/screens";

const selectedTab = () =>
  screen
    .getAllByTestId(/^tab-/)
    .find((tab) => tab.props.accessibilityState.selected).props
    .accessibilityLabel;

test("the app opens on Alarms, the first of five tabs", async () => {
  const world = createWorld();
  await showApp(world, await world.openPhone());

  expect(
    screen.getAllByTestId(/^tab-/).map((tab) => tab.props.accessibilityLabel),
  ).toEqual(["Alarms", "World Clock", "Timers", "Stopwatch", "Groups"]);
  expect(selectedTab()).toBe("Alarms");
});

test("a link opens its tab, whether or not the app was running", async () => {
  const world = createWorld();
  const phone = world.addPhone();
  phone.open("socialclock://timers");
  const { settle } = await showApp(world, phone);
  expect(selectedTab()).toBe("Timers");

  await settle(() => phone.open("socialclock://world-clock"));
  expect(selectedTab()).toBe("World Clock");
});

test.each([
  "socialclock://Settings",
  "socialclock://%E0%A4%A",
  "socialclock://",
  "https://example.com/timers",
])("the link %s opens nothing", async (link) => {
  const world = createWorld();
  const phone = await world.openPhone();
  const { settle } = await showApp(world, phone);

  await settle(() => phone.open(link));

  expect(selectedTab()).toBe("Alarms");
  expect(phone.app.crashes).toEqual([]);
});
