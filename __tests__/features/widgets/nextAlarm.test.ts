import {
  act,
  addPersonal,
  editPersonal,
  hours,
  instant,
  once,
  startTimer,
  until,
  withAlarm,
} from "../../core/ringing/scene";
import { createScene } from "../../core/sync/scene";
import { readWidget } from "./readWidget";

const readNextAlarm = (phone, now?) => readWidget(phone, "nextAlarm", now)[0];

test("the widget shows no alarm, then an added one, then none once it is switched off", async () => {
  const phone = await createScene().openPhone();
  expect(readNextAlarm(phone)).toBe("Next alarm | No alarm set");

  const alarmId = await addPersonal(phone, { hour: 17, minute: 50 });
  expect(readNextAlarm(phone)).toBe("Next alarm | 17:50 | Mon, Jan 11");

  await editPersonal(phone, alarmId, { enabled: false });
  expect(readNextAlarm(phone)).toBe("Next alarm | No alarm set");
});

test("a system alarm that is not one of the user's alarms is not shown", async () => {
  const phone = await createScene().openPhone();
  await startTimer(phone, 600);
  expect(phone.armed()).toContainEqual(
    expect.objectContaining({ kind: "ring" }),
  );
  expect(readNextAlarm(phone)).toBe("Next alarm | No alarm set");
});

test("a snooze is shown as the next ring", async () => {
  const { phone } = await withAlarm();
  await until(phone, "07:00");
  await act(phone, "press", "snooze");
  expect(readNextAlarm(phone)).toBe("Next alarm | 07:10 | Snoozed");
});

test("a zone change updates the widget while the app is closed", async () => {
  const { phone } = await withAlarm();
  await act(phone, "setZone", "Asia/Tokyo");
  expect(readNextAlarm(phone)).toBe("Next alarm | 07:00 | Tue, Jan 12");
});

test("the label is omitted on Android, where other apps can read the widget's bitmap", async () => {
  const { phone } = await withAlarm({ label: "Take insulin" });
  expect(JSON.stringify(phone.data.widgets)).not.toContain("insulin");
});

describe("on an iPhone whose app does not run again", () => {
  const createIphone = async (fields = {}) =>
    (await withAlarm({ label: "School", ...fields }, { model: "ios" })).phone;

  test("the widget advances to the following ring", async () => {
    const phone = await createIphone();
    expect(readNextAlarm(phone, instant("Thu 06:59:59"))).toBe(
      "School | 07:00 | Thu, Jan 14",
    );
    expect(readNextAlarm(phone, instant("Thu 07:00"))).toBe(
      "School | 07:00 | Fri, Jan 15",
    );
  });

  test("the widget is empty after a one-off alarm", async () => {
    const phone = await createIphone(once);
    expect(readNextAlarm(phone, instant("07:00"))).toBe(
      "Next alarm | No alarm set",
    );
  });

  test("the widget asks to open the app after the last scheduled ring", async () => {
    const phone = await createIphone();
    expect(readNextAlarm(phone, instant("Sun 07:00") + hours(1))).toBe(
      "Next alarm | Open the app to update",
    );
  });
});
