import { remainingMs } from "@social-clock/contract";

import { countdownsOf } from "../../../src/core/sync/view";
import { createFamily, queue, setOffline, stateOf } from "./scene";

const tea = { label: "Tea", durationSec: 300, soundId: "harp", vibrate: true };
const countdownsOn = (phone) => Object.values(countdownsOf(stateOf(phone)));
const secondsLeftOn = (phone) =>
  countdownsOn(phone).map(
    (countdown) => remainingMs(countdown, phone.core.time.server()) / 1000,
  );

async function withSavedTimer(bensSetup?) {
  const family = await createFamily(bensSetup);
  const { anna, groupId } = family;
  const presetId = anna.core.newId();
  await queue(anna, "putPreset", {
    ...tea,
    groupId,
    id: presetId,
    expectedVersion: 0,
  });
  const start = (phone) =>
    queue(phone, "startCountdown", {
      ...tea,
      groupId,
      presetId,
      id: phone.core.newId(),
      startAtUtc: phone.core.time.server(),
    });
  function change(phone, action, { id, version } = countdownsOn(phone)[0]) {
    const at = phone.core.time.server();
    return queue(phone, "changeCountdown", {
      groupId,
      id,
      action,
      at,
      expectedVersion: version,
    });
  }
  return { ...family, start, change };
}

describe("a group countdown", () => {
  it("agrees on a phone whose clock is 90 s fast", async () => {
    const { anna, ben, start, time } = await withSavedTimer({
      clockLead: 90_000,
    });
    await start(anna);
    await time.advance(60_000);
    expect([secondsLeftOn(anna), secondsLeftOn(ben)]).toEqual([[240], [240]]);
  });

  it("runs at once offline, and reaches the group with its true times", async () => {
    const { anna, ben, start, change, time } = await withSavedTimer();
    await setOffline(ben);
    await start(ben);
    for (const action of ["pause", "resume", "extend"]) {
      await time.advance(20_000);
      await change(ben, action);
    }
    expect(secondsLeftOn(ben)).toEqual([320]);
    await setOffline(ben, false);
    expect([secondsLeftOn(anna), secondsLeftOn(ben)]).toEqual([[320], [320]]);
  });

  it("is joined, not doubled, by a start that was made offline", async () => {
    const { anna, ben, start, time } = await withSavedTimer();
    await setOffline(ben);
    await start(anna);
    await time.advance(30_000);
    await start(ben);
    await setOffline(ben, false);
    expect(secondsLeftOn(ben)).toEqual([270]);
    expect(stateOf(ben)).toMatchObject({ outbox: [], notices: [] });
  });

  it("is not cancelled by someone who only cancelled their own offline start", async () => {
    const { anna, ben, start, change } = await withSavedTimer();
    await setOffline(ben);
    await start(anna);
    await start(ben);
    await change(ben, "cancel");
    await setOffline(ben, false);
    expect(countdownsOn(anna)).toMatchObject([{ state: "running" }]);
    expect(stateOf(ben).notices).toEqual([]);
  });

  it("reports no refusal when two members pause it at once", async () => {
    const { anna, ben, start, change } = await withSavedTimer();
    await start(anna);
    await setOffline(ben);
    await change(ben, "pause");
    await change(anna, "pause");
    await setOffline(ben, false);
    expect(stateOf(ben)).toMatchObject({ notices: [], outbox: [] });
  });

  it("takes a second tap on Start or Pause as nothing", async () => {
    const { ben, start, change } = await withSavedTimer();
    await setOffline(ben);
    await start(ben);
    await start(ben);
    const [running] = countdownsOn(ben);
    await change(ben, "pause", running);
    await change(ben, "pause", running);
    expect(stateOf(ben).outbox).toHaveLength(2);
  });

  it("reports a pause that came too late, and still sends the cancel behind it", async () => {
    const { anna, ben, start, change } = await withSavedTimer();
    await start(anna);
    await setOffline(ben);
    await change(anna, "extend");
    await change(ben, "pause");
    await change(ben, "cancel");
    await setOffline(ben, false);
    expect(stateOf(ben).notices).toMatchObject([
      { type: "refused", subject: "timer", label: "Tea" },
    ]);
    expect(countdownsOn(anna)).toMatchObject([{ state: "cancelled" }]);
  });
});
