import fc from "fast-check";

import { minuteMs } from "../oracle/tolerances";
import { defineStep, type StepContext, zoneArbitrary } from "./step";

const durationMin = fc.constantFrom(1, 5, 20, 45, 180, 600);
const noParams = fc.constant(null);

/** `start` changes the phone. If it returns a function, that ends the fault after `params.durationMin`. */
function defineFault<Params extends object | null>(
  weight: number,
  paramsArbitrary: fc.Arbitrary<Params>,
  start: (context: StepContext, params: Params) => (() => unknown) | void,
) {
  return defineStep(weight, paramsArbitrary, (context, params, name) => {
    const { changeDevice } = context.participant;
    context.count(`fault: ${name}`);
    changeDevice(() => {
      const endFault = start(context, params);
      if (endFault && params && "durationMin" in params)
        context.scheduleTask(Number(params.durationMin) * minuteMs, () =>
          changeDevice(endFault),
        );
    });
  });
}

export const deviceSteps = {
  openApp: defineStep(
    4,
    fc.record({ durationMin: fc.constantFrom(1, 1, 5, 15) }),
    ({ participant }, params) =>
      participant.openApp(params.durationMin * minuteMs),
  ),
  backgroundFetch: defineStep(6, noParams, ({ participant }) =>
    participant.phone.send({ type: "backgroundFetch" }),
  ),

  killApp: defineFault(4, noParams, ({ participant: { phone, injector } }) => {
    injector.recordProcessDeath();
    phone.kill();
  }),
  forceStop: defineFault(
    1,
    fc.record({ isUpdate: fc.boolean() }),
    ({ participant }, { isUpdate }) => {
      const { phone, injector, recorder } = participant;
      injector.recordProcessDeath();
      if (phone.data.model === "android")
        recorder.recordEvent({ type: "disarm" });
      if (isUpdate) phone.updateApp();
      else phone.forceStop();
    },
  ),
  reboot: defineFault(
    6,
    fc.record({ durationMin, lockedMin: fc.constantFrom(0, 0, 10, 240) }),
    ({ participant: { phone, injector }, scheduleTask }, { lockedMin }) => {
      injector.recordProcessDeath();
      phone.powerOff();
      return () => {
        if (phone.data.power !== "off") return;
        phone.powerOn({ locked: lockedMin > 0 });
        scheduleTask(
          lockedMin * minuteMs,
          () => phone.data.power === "locked" && phone.unlock(),
        );
      };
    },
  ),
  changeZone: defineFault(
    3,
    fc.record({ zone: zoneArbitrary }),
    ({ participant }, { zone }) => participant.phone.setZone(zone),
  ),
  setClock: defineFault(
    3,
    fc.record({
      durationMin,
      offsetMin: fc.constantFrom(
        -1500,
        -780,
        -60,
        -20,
        -2,
        2,
        20,
        60,
        780,
        1500,
      ),
    }),
    ({ participant: { phone } }, { offsetMin }) => {
      const setOffset = (offsetMs: number) =>
        phone.moveClock(offsetMs - phone.data.clockLead);
      setOffset(offsetMin * minuteMs);
      return () => setOffset(0);
    },
  ),
  revokePermission: defineFault(
    2,
    fc.record({
      durationMin,
      permission: fc.constantFrom("notifications", "exactAlarms"),
    }),
    ({ participant: { phone, injector } }, { permission }) => {
      if (phone.data.model === "android") injector.recordProcessDeath();
      phone.setPermission(permission, false);
      return () => phone.setPermission(permission, true);
    },
  ),
  airplaneMode: defineFault(
    5,
    fc.record({ durationMin: fc.constantFrom(5, 45, 180, 600, 2000) }),
    ({ participant: { phone } }) => {
      phone.setAirplane(true);
      return () => phone.setAirplane(false);
    },
  ),
  degradeNetwork: defineFault(
    5,
    fc.record({ durationMin: fc.constantFrom(20, 180, 600, 2000) }),
    ({ participant: { network } }) => {
      network.isDegraded = true;
      return () => (network.isDegraded = false);
    },
  ),
  breakStorage: defineFault(
    5,
    fc.record({ durationMin, failurePercent: fc.constantFrom(30, 100) }),
    ({ participant: { injector } }, { failurePercent }) => {
      injector.storageFailurePercent = failurePercent;
      return () => (injector.storageFailurePercent = 0);
    },
  ),
};
