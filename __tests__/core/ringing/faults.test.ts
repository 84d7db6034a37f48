import { failEvery } from "../sync/scene";
import {
  act,
  armedRings,
  choose,
  dismissEverything,
  once,
  outcomes,
  rang,
  until,
  withAlarm,
} from "./scene";

const ringers = (phone) => phone.rings.map(({ by }) => by);

/** Runs `scenario` once for each awaited call that the app makes in it, with `strike` at that call. */
async function atEveryCall(strike, scenario) {
  for (let target = 0, reached = true; reached; target++) {
    const { phone } = await withAlarm();
    let count = 0;
    let struck = null;
    phone.app.fault = (call, moment) => {
      if (count++ !== target) return;
      struck = `${moment} ${call}, call ${target}`;
      strike(phone);
    };
    await scenario(phone, () => struck);
    reached = struck !== null;
  }
}

describe("an alarm still rings", () => {
  it("after the app is killed in mid-ring: its own snooze, and the next day", async () => {
    const { phone } = await withAlarm();
    await until(phone, "07:01");
    phone.kill();
    dismissEverything(phone);
    await until(phone, "Tue 08:00");
    expect(rang(phone)).toEqual(["07:00", "07:13", "Tue 07:00"]);
  });

  it("at once when the app is opened after being killed in mid-ring", async () => {
    const { phone } = await withAlarm();
    await until(phone, "07:01");
    phone.kill();
    await act(phone, "open");
    expect(phone.sounding()).toHaveLength(1);
  });

  it("wherever the process dies", () =>
    atEveryCall(
      (phone) => phone.kill(),
      async (phone, struck) => {
        await until(phone, "07:01");
        phone.app.fault = undefined;
        const heard = phone.speaker.heard.length > 0;
        await until(phone, "07:14");
        expect([struck(), heard, phone.sounding().length]).toEqual([
          struck(),
          true,
          1,
        ]);
      },
    ));

  it("and stops, whichever call fails", () =>
    atEveryCall(
      () => {
        throw new Error("The call failed");
      },
      async (phone, struck) => {
        const sounds = [];
        for (const [time, button] of [
          ["07:01", "snooze"],
          ["07:10"],
          ["07:12", "dismiss"],
          ["07:13"],
        ]) {
          await until(phone, time);
          sounds.push(phone.sounding().length);
          if (button) await act(phone, "press", button);
        }
        const count = phone.rings.length;
        await act(phone, "open");
        await until(phone, "09:00");
        expect([struck(), sounds, phone.rings.length]).toEqual([
          struck(),
          [1, 0, 1, 0],
          count,
        ]);
      },
    ));

  it.each(["notifications", "exactAlarms"])(
    "when the %s permission comes back",
    async (name) => {
      const { phone } = await withAlarm();
      await act(phone, "setPermission", name, false);
      await act(phone, "open");
      await until(phone, "06:50");
      await act(phone, "setPermission", name, true);
      phone.kill();
      await until(phone, "07:01");
      expect(rang(phone)).toEqual(["07:00"]);
    },
  );

  it("after a force-stop and one launch", async () => {
    const { phone } = await withAlarm();
    phone.forceStop();
    await act(phone, "open");
    phone.kill();
    await until(phone, "07:01");
    expect(rang(phone)).toEqual(["07:00"]);
  });

  it.each(["storage.readAll", "storage.write"])(
    "and snoozes, when every %s fails",
    async (call) => {
      const { phone } = await withAlarm({ snoozeMin: 30 });
      failEvery(phone, call);
      await until(phone, "07:00");
      await act(phone, "press", "snooze");
      dismissEverything(phone);
      await until(phone, "Tue 08:00");
      expect(rang(phone)).toEqual(["07:00", "07:30", "Tue 07:00"]);
      expect(ringers(phone)).toEqual(["app", "app", "app"]);
    },
  );

  it.each(["ledger", "alarms/"])(
    "when the stored row %s is damaged",
    async (row) => {
      const { phone } = await withAlarm(once);
      const key = Object.keys(phone.data.storage).find((name) =>
        name.startsWith(row),
      );
      phone.data.storage[key] = "{";
      await act(phone, "open");
      phone.kill();
      dismissEverything(phone);
      await until(phone, "09:00");
      expect(rang(phone)).toEqual(["07:00"]);
    },
  );

  it("when the OS refuses entries for a while", async () => {
    const { phone, id } = await withAlarm({ enabled: false });
    failEvery(phone, "scheduler.add");
    await choose(phone, id, { ringsForMe: true });
    phone.app.fault = undefined;
    await until(phone, "06:01");
    expect(armedRings(phone)).toHaveLength(7);
  });
});

describe("an answer that storage will not take", () => {
  it("still keeps the next process from ringing again", async () => {
    const { phone } = await withAlarm();
    failEvery(phone, "storage.write");
    dismissEverything(phone);
    for (const time of ["07:05", "07:20"]) {
      await until(phone, time);
      await act(phone, "send", { type: "backgroundFetch" });
    }
    phone.app.fault = undefined;
    await act(phone, "open");
    expect(rang(phone)).toEqual(["07:00"]);
    expect(phone.armed().filter(({ kind }) => kind === "wake")).toEqual([]);
  });

  it("is not repeated when a zone change makes the alarm due again", async () => {
    const { phone } = await withAlarm();
    failEvery(phone, "storage.write");
    dismissEverything(phone);
    await until(phone, "07:05");
    phone.kill();
    await act(phone, "setZone", "Europe/London");
    await until(phone, "08:30");
    expect(rang(phone)).toEqual(["07:00"]);
  });
});

describe("a snooze that could not be stored", () => {
  async function snoozeWithFailingStorage() {
    const { phone } = await withAlarm({ snoozeMin: 30 });
    failEvery(phone, "storage.write");
    await until(phone, "07:01");
    await act(phone, "press", "snooze");
    return phone;
  }

  it("rings although another process starts before it is due", async () => {
    const phone = await snoozeWithFailingStorage();
    phone.kill();
    await until(phone, "07:30");
    await act(phone, "send", { type: "backgroundFetch" });
    await until(phone, "07:32");
    expect(rang(phone)).toEqual(["07:00", "07:31"]);
  });

  it("rings again after the process dies during its ring", async () => {
    const phone = await snoozeWithFailingStorage();
    await until(phone, "07:32");
    phone.kill();
    await until(phone, "08:05");
    expect(rang(phone)).toEqual(["07:00", "07:31", "08:04"]);
  });
});

describe("an entry that the OS would not give up", () => {
  it("does not ring an alarm that is off", async () => {
    const { phone, id } = await withAlarm();
    failEvery(phone, "scheduler.remove");
    await choose(phone, id, { ringsForMe: false });
    phone.kill();
    await until(phone, "08:00");
    expect(rang(phone)).toEqual([]);
  });
});

describe("Android's backstop", () => {
  async function locked() {
    const { phone } = await withAlarm();
    await act(phone, "reboot", { locked: true });
    await until(phone, "07:01");
    return phone;
  }

  it("rings and snoozes before the first unlock, and the app carries the snooze on", async () => {
    const phone = await locked();
    await act(phone, "press", "snooze");
    await until(phone, "07:11");
    await act(phone, "press", "snooze");
    await until(phone, "07:15");
    await act(phone, "unlock");
    await until(phone, "07:22");
    expect(rang(phone)).toEqual(["07:00", "07:11", "07:21"]);
    expect(ringers(phone)).toEqual(["backstop", "backstop", "app"]);
    expect(phone.alerts()).toMatchObject([{ snoozesLeft: 8 }]);
  });

  it("is not repeated by the app once it was stopped", async () => {
    const phone = await locked();
    await act(phone, "press", "dismiss");
    await act(phone, "unlock");
    await until(phone, "09:00");
    expect([rang(phone), phone.data.records]).toEqual([["07:00"], []]);
  });

  it("reports a ring that was too late to sound as missed while the phone was off", async () => {
    const { phone } = await withAlarm();
    phone.powerOff();
    await until(phone, "07:40");
    await act(phone, "powerOn", { locked: true });
    await until(phone, "07:41");
    await act(phone, "unlock");
    await act(phone, "open");
    expect([rang(phone), outcomes(phone)]).toEqual([[], ["phoneOff"]]);
  });

  it("has its record applied once while storage writes fail", async () => {
    const phone = await locked();
    phone.powerOff();
    await until(phone, "09:00");
    await act(phone, "powerOn", { locked: true });
    await until(phone, "09:01");
    const maxStepCount = 100;
    let stepCount = 0;
    phone.app.fault = (call, moment) => {
      if (call === "storage.write") throw new Error("storage.write failed");
      if (call === "scheduler.records" && moment === "before") stepCount += 1;
      if (stepCount === maxStepCount) phone.kill();
    };
    await act(phone, "unlock");
    expect(stepCount).toBeLessThan(maxStepCount);
  });

  it("hands a ring over to the app at the unlock", async () => {
    const phone = await locked();
    await act(phone, "unlock");
    expect([phone.sounding().length, phone.alerts().length]).toEqual([1, 1]);
    await act(phone, "press", "dismiss");
    expect(phone.sounding()).toEqual([]);
  });

  it("takes over when the app can make no sound", async () => {
    const { phone } = await withAlarm();
    failEvery(phone, "sound.play");
    await until(phone, "07:01");
    expect(phone.sounding()).toHaveLength(1);
  });
});
