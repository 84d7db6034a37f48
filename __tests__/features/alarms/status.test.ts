import { getAlarmStatus } from "../../../src/features/alarms/services/status";
import { setQuietHours } from "../../../src/features/groups/services/membership";
import { until } from "../../core/ringing/scene";
import { addAlarm, createFamily, stateOf } from "../../core/sync/scene";

test.each([
  ["06:59", true],
  ["07:01", false],
])(
  "at %s, isHeld is %s for a 07:00 one-off in the user's quiet hours",
  async (time, expectedIsHeld) => {
    const { anna, ben, groupId } = await createFamily();
    await setQuietHours(ben.core, groupId, { start: "22:00", end: "08:00" });
    const alarmId = await addAlarm(anna, groupId, { repeatDays: [] });

    await until(ben, time);

    const status = getAlarmStatus(stateOf(ben), alarmId, ben.wall());
    expect(status.isHeld).toBe(expectedIsHeld);
  },
);
