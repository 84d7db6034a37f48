import { screen } from "@testing-library/react-native";

import { LockScreenApp } from "../../../src/app/LockScreenApp";
import {
  act,
  rang,
  startTimer,
  until,
  withAlarm,
} from "../../core/ringing/scene";
import { createScene } from "../../core/sync/scene";
import { getButtonNames, renderPhone } from "./renderPhone";

describe("an alarm", () => {
  test("shows the current time as it advances", async () => {
    const { phone } = await withAlarm();
    await until(phone, "07:00");
    const app = await renderPhone(phone, LockScreenApp);
    expect(screen.getByTestId("ring-time")).toHaveTextContent("07:00");

    await app.advanceTo("07:01");

    expect(screen.getByTestId("ring-time")).toHaveTextContent("07:01");
  });

  test("that rings late shows its scheduled time", async () => {
    const { phone } = await withAlarm();
    phone.powerOff();
    await until(phone, "07:20");
    await act(phone, "powerOn");

    await renderPhone(phone, LockScreenApp);

    expect(screen.getByTestId("ring-status")).toHaveTextContent(
      "Set for 07:00",
    );
  });

  test("offers no Snooze after the tenth", async () => {
    const { phone } = await withAlarm();
    await until(phone, "09:10");

    await renderPhone(phone, LockScreenApp);

    expect(getButtonNames()).toEqual(["Dismiss"]);
    expect(screen.getByTestId("ring-status")).toHaveTextContent(
      /no snoozes left/,
    );
  });
});

describe("a timer", () => {
  const rounds = { workSec: 1500, breakSec: 300, count: 2 };

  async function renderTimer(durationSec, fields?) {
    const phone = await createScene().openPhone();
    await startTimer(phone, durationSec, fields);
    return { phone, app: await renderPhone(phone, LockScreenApp) };
  }

  test("counts its overrun regardless of the wall clock", async () => {
    const { phone, app } = await renderTimer(60);
    await app.advanceTo("06:01");

    await app.settle(() => phone.moveClock(3_600_000));
    await app.advanceTo("06:02:05");

    expect(screen.getByTestId("ring-time")).toHaveTextContent("−1:05");
  });

  test("that rings late counts its overrun from its end", async () => {
    const phone = await createScene().openPhone();
    await startTimer(phone, 60);
    phone.powerOff();
    await until(phone, "06:11");
    await act(phone, "powerOn");

    await renderPhone(phone, LockScreenApp);

    expect(screen.getByTestId("ring-time")).toHaveTextContent("−10:00");
  });

  test("rings again one minute after +1 minute", async () => {
    const { phone, app } = await renderTimer(60);
    await app.advanceTo("06:01:20");

    await app.press("ring-extend");
    await app.advanceTo("06:03");

    expect(rang(phone)).toEqual(["06:01", "06:02:20"]);
  });

  test.each([
    ["06:25:10", "Round 1 of 2 done. Take a break", "4:50"],
    ["06:30:10", "Break over. Round 2 of 2 begins", "24:50"],
  ])(
    "with rounds counts down the next phase at %s",
    async (time, expectedStatus, expectedDigits) => {
      const { app } = await renderTimer(3300, { rounds });

      await app.advanceTo(time);

      expect(screen.getByTestId("ring-status")).toHaveTextContent(
        expectedStatus,
      );
      expect(screen.getByTestId("ring-time")).toHaveTextContent(expectedDigits);
    },
  );
});
