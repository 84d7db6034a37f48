import { createScene } from "../sync/scene";
import {
  act,
  choose,
  dismissEverything,
  hours,
  personalAlarm,
  save,
  startTimer,
} from "./scene";

async function withDailyAlarms(count, setup?) {
  const phone = await createScene().openPhone(setup);
  const alarms = Array.from({ length: count }, (_, index) =>
    personalAlarm(phone, {
      hour: 7 + (index % 12),
      minute: Math.floor(index / 12),
    }),
  );
  await save(phone, (draft) =>
    alarms.forEach((alarm) => (draft.alarms[alarm.id] = alarm)),
  );
  return { phone, alarms };
}

describe.each(["android", "ios", "olderIos"])("the schedule on %s", (model) => {
  it("is not written again by a resume or a sync that changes nothing", async () => {
    const { phone } = await withDailyAlarms(200, { model });
    const { writes } = phone.os;
    await act(phone, "leave");
    await phone.time.advance(10_000);
    await act(phone, "open");
    await phone.core.sync.refresh();
    await phone.time.settle();
    expect([phone.os.writes, phone.os.overCap]).toEqual([writes, 0]);
  });

  it("changes by one alarm's entries, and those that they displace, when it is switched", async () => {
    const { phone, alarms } = await withDailyAlarms(200, { model });
    const { id } = alarms[12];
    const own = phone.armed().filter((entry) => entry.id.includes(id)).length;
    const { writes } = phone.os;
    await choose(phone, id, { ringsForMe: false });
    expect(own).toBeGreaterThan(0);
    // On an iPhone the reminder moves with the last ring.
    expect(phone.os.writes - writes).toBeLessThanOrEqual(
      2 * own + Number(model !== "android"),
    );
    expect(phone.os.overCap).toBe(0);
  });
});

describe("a cap of 50", () => {
  it("lets twelve daily alarms and a timer all ring for two weeks", async () => {
    const { phone } = await withDailyAlarms(12, { cap: 50 });
    await startTimer(phone, 600);
    phone.kill();
    dismissEverything(phone);
    await phone.time.advance(hours(14 * 24));
    expect([phone.rings.length, phone.os.overCap]).toEqual([169, 0]);
  });
});
