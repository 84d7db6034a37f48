import { fireEvent, screen } from "@testing-library/react-native";

import { putPersonalAlarm } from "../../../src/features/alarms/services/alarms";
import * as alarmStatus from "../../../src/features/alarms/services/status";
import { armedRings, rang, until } from "../../core/ringing/scene";
import { alarmFields, createScene, failEvery } from "../../core/sync/scene";
import {
  everyDay,
  getRowNames,
  renderPersonalAlarms,
  renderPhone,
} from "./support";

/** Kills the app, runs `action`, and renders the app of a new process. */
async function relaunchApp(phone, action) {
  screen.unmount();
  phone.kill();
  await action();
  phone.open();
  return renderPhone(phone);
}

test("alarms are sorted by next ring, followed by those that are off", async () => {
  await renderPersonalAlarms([
    { hour: 4, enabled: false },
    { hour: 5 },
    { hour: 9, repeatDays: [0, 6] },
    { hour: 22, label: "Bed", repeatDays: everyDay },
  ]);

  expect(getRowNames()).toEqual([
    "22:00, Bed, Every day",
    "05:00, Tomorrow",
    "09:00, Sat, Sun",
    "04:00, Once",
  ]);
  expect(screen.getByText("Next alarm in 16 hours")).toBeVisible();
});

test("a snoozed alarm is sorted by the end of its snooze", async () => {
  const { phone, settle } = await renderPersonalAlarms([
    { hour: 7 },
    { hour: 9 },
  ]);

  await settle(() => until(phone, "07:00"));
  await settle(() => phone.press("snooze"));

  expect(getRowNames()).toEqual(["07:00, Once", "09:00, Today"]);
  expect(screen.getByText("Next alarm in 10 minutes")).toBeVisible();
});

test("switching off an alarm that was snoozed three times leaves nothing scheduled", async () => {
  const { phone, settle, pressControls } = await renderPersonalAlarms([
    { hour: 10, repeatDays: everyDay },
  ]);
  const ringTimes = ["10:00", "10:10", "10:20"];
  for (const ringTime of ringTimes) {
    await settle(() => until(phone, ringTime));
    await settle(() => phone.press("snooze"));
  }

  await pressControls("alarm-switch");

  expect(phone.armed()).toEqual([]);
  await relaunchApp(phone, () => until(phone, "Wed 10:30"));
  expect(rang(phone)).toEqual(ringTimes);
});

test("switching on a 7:00 PM alarm at 22:00 names the period and says 21 hours", async () => {
  const { phone, settle, pressElement } = await renderPersonalAlarms(
    [{ hour: 19, enabled: false }],
    { uses24h: false },
  );
  await settle(() => until(phone, "22:00"));

  await pressElement(
    screen.getByRole("switch", { name: /^Alarm at 7:00.PM$/ }),
  );

  expect(screen.getByText("PM")).toBeVisible();
  expect(screen.getByTestId("toast")).toHaveTextContent("Rings in 21 hours");
});

test("switching on an alarm whose date has passed schedules the next such time", async () => {
  const { phone, settle, pressControls } = await renderPersonalAlarms([
    { date: "2027-01-11" },
  ]);
  await pressControls("alarm-switch");
  await settle(() => until(phone, "08:00"));

  await pressControls("alarm-switch");

  expect(getRowNames()).toEqual(["07:00, Tomorrow"]);
});

test("the switch keeps its value and shows an error when storage rejects the write", async () => {
  const { phone, pressControls } = await renderPersonalAlarms([
    { enabled: false },
  ]);
  failEvery(phone, "storage.write");

  await pressControls("alarm-switch");

  expect(screen.getByTestId("alarm-switch")).not.toBeChecked();
  expect(screen.getByTestId("toast")).toHaveTextContent(
    /^Your change could not be saved/,
  );
});

test("the row's delete accessibility action deletes the alarm", async () => {
  const { phone, settle } = await renderPersonalAlarms([{}]);

  await settle(() =>
    fireEvent(screen.getByTestId("alarm-open"), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    }),
  );

  expect(screen.getByText("No alarms yet")).toBeVisible();
  expect(armedRings(phone)).toEqual([]);
});

test.each(["notifications", "exactAlarms", "fullScreen", "background"])(
  "revoking %s shows the card and the row's warning until it is granted, and the alarm then rings",
  async (permission) => {
    const { phone } = await renderPersonalAlarms([{}]);
    const { settle, pressControls } = await relaunchApp(phone, () =>
      phone.setPermission(permission, false),
    );
    expect(
      screen.getByText("May not ring: a permission is missing"),
    ).toBeVisible();

    await pressControls(`allow-${permission}`);
    expect(phone.holder.openedSettings).toEqual([permission]);
    await settle(() => until(phone, "06:50"));
    await settle(() => phone.setPermission(permission, true));

    expect(screen.queryByTestId("permission-card")).toBeNull();
    expect(getRowNames()).toEqual(["07:00, Today"]);
    await settle(() => until(phone, "07:01"));
    expect(rang(phone)).toEqual(["07:00"]);
  },
);

test("a missed alarm shows a notice until it is closed", async () => {
  const { phone } = await renderPersonalAlarms([{ label: "Gym" }]);
  const { pressControls } = await relaunchApp(phone, async () => {
    phone.powerOff();
    await until(phone, "09:00");
    phone.powerOn();
  });

  expect(screen.getByTestId("notice-missed")).toHaveTextContent(
    /Missed alarm.*Gym · Today 07:00/,
  );
  await pressControls("notice-close");
  expect(screen.queryByTestId("notice-missed")).toBeNull();
});

test("a corrupt stored row shows a notice, and the other alarms stay listed", async () => {
  const { phone } = await renderPersonalAlarms([{ hour: 7 }, { hour: 8 }]);
  const [firstId] = Object.keys(phone.core.store.get().alarms);

  await relaunchApp(phone, () => {
    phone.data.storage[`alarms/${firstId}`] = "{";
  });

  expect(screen.getByText("Some saved data couldn't be read")).toBeVisible();
  expect(getRowNames()).toEqual(["08:00, Today"]);
});

test("a failed storage read shows a retry button instead of the empty state", async () => {
  const { phone } = await renderPersonalAlarms([{}]);
  const { pressControls } = await relaunchApp(phone, () =>
    failEvery(phone, "storage.readAll"),
  );
  expect(screen.queryByText("No alarms yet")).toBeNull();

  phone.app.fault = () => undefined;
  await pressControls("storage-retry");

  expect(getRowNames()).toEqual(["07:00, Today"]);
});

test("a replaced profile shows a notice, and personal alarms stay listed", async () => {
  const { phone } = await renderPersonalAlarms([{}]);

  await relaunchApp(phone, () => {
    phone.data.keystore = null;
  });

  expect(screen.getByText("This phone has a new profile")).toBeVisible();
  expect(getRowNames()).toEqual(["07:00, Today"]);
});

describe("with 1,000 alarms", () => {
  async function renderFullList() {
    const phone = await createScene().openPhone();
    const recipes = Array.from({ length: 1000 }, (_, index) =>
      putPersonalAlarm(phone.core, phone.core.newId(), {
        ...alarmFields(phone),
        label: `Alarm ${index}`,
        hour: 7 + Math.floor(index / 60),
        minute: index % 60,
        // Switching on alarm 3 then leaves the order unchanged, so no other row mounts.
        enabled: index < 3,
      }),
    );
    await phone.core.store.save((state) =>
      recipes.forEach((recipe) => recipe(state)),
    );
    return renderPhone(phone);
  }

  afterEach(() => jest.restoreAllMocks());

  test("only the first rows are mounted", async () => {
    await renderFullList();

    expect(screen.getAllByTestId("alarm-row").length).toBeLessThan(30);
  });

  test("switching one alarm renders its row once and no other row", async () => {
    const { pressElement } = await renderFullList();
    // AlarmRow calls getStatusMessages exactly once in each render.
    const renderSpy = jest.spyOn(alarmStatus, "getStatusMessages");

    await pressElement(
      screen.getByRole("switch", { name: "Alarm 3 at 07:03" }),
    );

    const renderedLabels = renderSpy.mock.calls.map(
      ([, status]) => status.alarm.label,
    );
    expect(renderedLabels).toEqual(["Alarm 3"]);
  });

  test("saving one more alarm fails with the limit", async () => {
    const { pressControls } = await renderFullList();

    await pressControls("add-alarm", "alarm-save");

    expect(screen.getByTestId("failure")).toHaveTextContent(
      /at most 1000 personal alarms/,
    );
  });
});
