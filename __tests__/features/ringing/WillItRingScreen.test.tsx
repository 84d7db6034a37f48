import { screen } from "@testing-library/react-native";

import { allGranted } from "../../../src/models/Permissions";
import {
  act,
  addPersonal,
  dismissEverything,
  save,
  until,
  withAlarm,
} from "../../core/ringing/scene";
import { createScene, failEvery } from "../../core/sync/scene";
import { renderPhone } from "./renderPhone";
import { createSharedAlarm } from "./support";

async function openScreen(phone) {
  await act(phone, "open");
  const app = await renderPhone(phone);
  await app.press("alarms-will-it-ring");
  await app.settle();
  return app;
}

const getResult = () => screen.getByTestId("ring-check-result");

test.each([
  [
    "android",
    [
      "schedule",
      "notifications",
      "exactAlarms",
      "fullScreen",
      "background",
      "volume",
    ],
  ],
  ["ios", ["schedule", "notifications", "exactAlarms", "volume"]],
  ["olderIos", ["schedule", "notifications", "volume"]],
])(
  "lists only the conditions that apply to %s",
  async (model, expectedNames) => {
    await openScreen(await createScene().openPhone({ model }));

    const names = screen
      .getAllByTestId(/^condition-/)
      .map(({ props }) => props.testID.replace("condition-", ""));
    expect(names).toEqual(expectedNames);
  },
);

test("an iPhone without AlarmKit is warned about silent mode", async () => {
  await openScreen(await createScene().openPhone({ model: "olderIos" }));

  expect(getResult()).toHaveTextContent(/Keep silent mode off/);
});

test.each(Object.keys(allGranted))(
  "the remedy for a missing %s permission opens its system setting",
  async (name) => {
    const phone = await createScene().openPhone({
      permissions: { ...allGranted, [name]: false },
    });
    const app = await openScreen(phone);

    await app.press(`remedy-${name}`);

    expect(phone.holder.openedSettings).toEqual([name]);
  },
);

test("the remedy for volume 0 opens the volume slider", async () => {
  const phone = await createScene().openPhone();
  await save(phone, ({ settings }) => (settings.volume = 0));
  const app = await openScreen(phone);

  await app.press("remedy-volume");

  expect(
    screen.getByRole("button", { name: "Alarm volume: more" }),
  ).toBeOnTheScreen();
});

test("an alarm that the OS rejected is reported until it is scheduled", async () => {
  const phone = await createScene().openPhone();
  failEvery(phone, "scheduler.add");
  await addPersonal(phone);
  const app = await openScreen(phone);
  expect(getResult()).toHaveTextContent(/may not wake you/);

  phone.app.fault = undefined;
  await app.press("remedy-schedule");
  await app.advance(3000);
  await app.settle();

  expect(screen.getByTestId("condition-schedule")).toHaveTextContent(
    /Today 07:00, scheduled/,
  );
});

test("the test ring sounds after 10 seconds", async () => {
  const app = await openScreen(await createScene().openPhone());

  await app.press("test-ring");
  expect(screen.getByTestId("test-ring")).toHaveTextContent(/Rings in 10 s/);
  await app.advance(10_000);

  expect(screen.getByTestId("ring-title")).toHaveTextContent("Test ring");
});

describe("recent rings", () => {
  test("give the cause of a miss", async () => {
    const { phone } = await withAlarm();
    phone.powerOff();
    await until(phone, "08:00");
    await act(phone, "powerOn");

    await openScreen(phone);

    expect(screen.getByText("Missed: the phone was off")).toBeOnTheScreen();
  });

  test("give the delay and the snooze count", async () => {
    const { phone } = await withAlarm();
    phone.powerOff();
    await until(phone, "07:12");
    await act(phone, "powerOn");
    await act(phone, "press", "snooze");
    await act(phone, "press", "dismiss");

    await openScreen(phone);

    expect(
      screen.getByText("You stopped it · Rang 12 min late · Snoozed once"),
    ).toBeOnTheScreen();
  });

  test("name the member who answered for everyone", async () => {
    const { anna, ben } = await createSharedAlarm({ responseMode: "together" });
    await until(ben, "07:00");
    await act(anna, "press", "up");

    await openScreen(ben);

    expect(screen.getByText("Anna answered for everyone")).toBeOnTheScreen();
  });

  test("show five rows until expanded", async () => {
    const { phone } = await withAlarm();
    dismissEverything(phone);
    await until(phone, "Sun 08:00");
    const app = await openScreen(phone);
    expect(screen.getAllByTestId("recent-ring").length).toBe(5);

    await app.press("recent-rings-expand");

    expect(screen.getAllByTestId("recent-ring").length).toBe(7);
  });
});
